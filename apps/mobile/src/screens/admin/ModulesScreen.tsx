import { updateOrganisation } from '@crewfold/api-client';
import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import { Card, FormScreen, Notice, Section, SwitchField } from '../../components';
import { BUNDLE_MODULES, type ModuleKey } from '../../constants/access';
import { ORGANISATION_PATHS } from '../../constants/stalePaths';
import { useApiForm } from '../../hooks';
import { useCurrentUser } from '../../store/sessionStore';
import { MODULE_DETAILS, MODULE_KEYS } from './moduleDetails';

const schema = z.record(z.string(), z.boolean());

const SECTIONS: { title: string; moduleKeys: readonly ModuleKey[] }[] = [
  { title: 'Workforce', moduleKeys: ['hr', 'attendance', 'timesheets', 'payroll', 'letters'] },
  { title: 'Business', moduleKeys: ['crm', 'projects', 'finance'] },
  { title: 'Industry bundles', moduleKeys: BUNDLE_MODULES },
];

export function ModulesScreen() {
  const navigation = useNavigation();
  const { enabledModules } = useCurrentUser().organisation;
  const form = useApiForm({
    schema,
    defaultValues: Object.fromEntries(MODULE_KEYS.map((moduleKey) => [moduleKey, enabledModules.includes(moduleKey)])),
    send: (values) => updateOrganisation({ enabledModules: MODULE_KEYS.filter((moduleKey) => values[moduleKey]) }),
    invalidates: ORGANISATION_PATHS,
    successMessage: 'Modules saved',
    onSuccess: () => navigation.goBack(),
  });
  return (
    <FormScreen title="Modules" form={form} submitLabel="Save modules">
      <Notice message="Turning a module off hides it from everyone. Its records are kept." />
      {SECTIONS.map(({ title, moduleKeys }) => (
        <Section key={title} title={title}>
          <Card>
            {moduleKeys.map((moduleKey) => (
              <SwitchField key={moduleKey} control={form.control} name={moduleKey} {...MODULE_DETAILS[moduleKey]} />
            ))}
          </Card>
        </Section>
      ))}
    </FormScreen>
  );
}
