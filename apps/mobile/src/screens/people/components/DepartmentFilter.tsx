import type { Department } from '@crewfold/api-client';

import { IconButton, SelectSheet } from '../../../components';
import { useDisclosure } from '../../../hooks';
import { formatCount } from '../../../utils/numbers';

interface DepartmentFilterProps {
  departments: readonly Department[];
  value: string | undefined;
  onChange: (department: string | undefined) => void;
}

export function DepartmentFilter({ departments, value, onChange }: DepartmentFilterProps) {
  const sheet = useDisclosure();
  const options = departments.map(({ name, activeCount }) => ({
    value: name,
    label: name,
    description: formatCount(activeCount, 'employee'),
  }));
  return (
    <>
      <IconButton
        icon="filter-variant"
        variant={value ? 'solid' : 'outline'}
        label={`Department, ${value ?? 'all'}`}
        onPress={sheet.open}
      />
      <SelectSheet<string | undefined>
        title="Department"
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={[{ value: undefined, label: 'All departments' }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
