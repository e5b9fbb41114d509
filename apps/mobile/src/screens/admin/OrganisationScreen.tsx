import {
  updateOrganisation,
  useGetOrganisationOptions,
  type OrganisationOptions,
  type RegionOption,
} from '@crewfold/api-client';
import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import {
  Card,
  FormScreen,
  MultiChoiceField,
  NumberField,
  QueryScreen,
  RecordField,
  Section,
  TextField,
  type RecordSource,
} from '../../components';
import { ORGANISATION_PATHS } from '../../constants/stalePaths';
import { useApiForm } from '../../hooks';
import { useCurrentUser } from '../../store/sessionStore';
import { allowEmail, allowText, requireNumber, requireRecord, requireText } from '../../utils/fieldSchemas';
import { WEEKDAY_OPTIONS } from '../../utils/weekdays';

const schema = z.object({
  name: requireText('Enter a name', 120),
  address: allowText(300),
  phone: allowText(40),
  email: allowEmail(),
  timezone: requireRecord('Choose a timezone'),
  currency: requireRecord('Choose a currency'),
  workingDays: z.array(z.number()).min(1, 'Choose at least one working day'),
  maxShiftHours: requireNumber('Enter the hours', { min: 4, max: 48, maxDecimals: 0 }),
});

/** Searches `options` on the phone. */
function createOptionSource(key: string, options: RegionOption[]): RecordSource<RegionOption> {
  return {
    getQueryKey: (params) => [key, params],
    list: async ({ search = '' }) => ({
      results: options.filter(({ name }) => name.toLowerCase().includes(search.toLowerCase())),
    }),
    toOption: (option) => option,
  };
}

function findOption(options: RegionOption[], id: string): RegionOption {
  return options.find((option) => option.id === id) ?? { id, name: id };
}

function OrganisationForm({ options: { timezones, currencies, isCurrencyFixed } }: { options: OrganisationOptions }) {
  const navigation = useNavigation();
  const { name, address, phone, email, timezone, currency, workingDays, maxShiftHours } = useCurrentUser().organisation;
  const form = useApiForm({
    schema,
    defaultValues: {
      name,
      address,
      phone,
      email,
      workingDays,
      timezone: findOption(timezones, timezone),
      currency: findOption(currencies, currency),
      maxShiftHours: String(maxShiftHours),
    },
    send: (values) => updateOrganisation(values),
    invalidates: ORGANISATION_PATHS,
    successMessage: 'Organisation saved',
    onSuccess: () => navigation.goBack(),
  });
  const { control } = form;
  return (
    <FormScreen title="Organisation" form={form} submitLabel="Save changes">
      <Card>
        <TextField control={control} name="name" label="Name" autoCapitalize="words" returnKeyType="next" />
        <TextField control={control} name="address" label="Address" hint="Printed on letters and payslips." multiline />
        <TextField control={control} name="phone" label="Phone" keyboardType="phone-pad" returnKeyType="next" />
        <TextField control={control} name="email" label="Email" keyboardType="email-address" autoCapitalize="none" />
      </Card>
      <Section title="Working time">
        <Card>
          <RecordField
            control={control}
            name="timezone"
            label="Timezone"
            icon="earth"
            source={createOptionSource('timezones', timezones)}
          />
          <MultiChoiceField
            control={control}
            name="workingDays"
            label="Working week"
            options={WEEKDAY_OPTIONS}
            hint="Leave that has not started is counted again."
          />
          <NumberField
            control={control}
            name="maxShiftHours"
            label="Longest shift"
            unit="hours"
            hint="A shift left open for longer is marked as a missing check-out."
          />
        </Card>
      </Section>
      <Section title="Money">
        <Card>
          <RecordField
            control={control}
            name="currency"
            label="Currency"
            icon={isCurrencyFixed ? 'lock-outline' : 'cash'}
            source={createOptionSource('currencies', currencies)}
            isDisabled={isCurrencyFixed}
            hint={isCurrencyFixed ? 'Fixed, because money is recorded in it.' : 'It is fixed once you record money.'}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}

export function OrganisationScreen() {
  const query = useGetOrganisationOptions();
  return (
    <QueryScreen title="Organisation" query={query}>
      {(options) => <OrganisationForm options={options} />}
    </QueryScreen>
  );
}
