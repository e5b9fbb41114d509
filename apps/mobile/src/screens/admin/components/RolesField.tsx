import { useController, type FieldValues } from 'react-hook-form';

import { FieldShell, OptionRow, RowGroup, toOptions, type FieldProps } from '../../../components';
import { ROLE_LABELS, type Role } from '../../../constants/access';

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  employee: 'Own attendance, requests and payslips',
  manager: "Their team's attendance and requests, and projects",
  hr: "People, leave, payroll and everyone's pay",
  sales: 'CRM, inventory, projects and estimations',
  accountant: 'Ledger, reports and inventory',
  operator: 'Industry bundles and their inventory',
  admin: 'Settings, modules, logins and the audit log',
};

export function RolesField<Values extends FieldValues, Output>({ control, name, label }: FieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const roles: Role[] = field.value;
  return (
    <FieldShell label={label} error={fieldState.error?.message}>
      <RowGroup>
        {toOptions(ROLE_LABELS).map(({ value: role, label: roleLabel }) => (
          <OptionRow
            key={role}
            role="checkbox"
            label={roleLabel}
            description={ROLE_DESCRIPTIONS[role]}
            isSelected={roles.includes(role)}
            onPress={() =>
              field.onChange(roles.includes(role) ? roles.filter((other) => other !== role) : [...roles, role])
            }
          />
        ))}
      </RowGroup>
    </FieldShell>
  );
}
