import { createLeaveType, updateLeaveType, useListLeaveTypes, type LeaveType } from '@crewfold/api-client';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Card, FormScreen, NumberField, Panel, QueryScreen, SwitchField, TextField } from '../../components';
import { BALANCE_PATHS } from '../../constants/stalePaths';
import { useApiForm } from '../../hooks';
import type { LeaveStackParamList } from '../../navigation/LeaveStack';
import type { DomainScreenProps } from '../../navigation/types';
import { allowNumber, requireText } from '../../utils/fieldSchemas';
import { parseDecimal } from '../../utils/numbers';
import { MAX_YEARLY_DAYS } from './constants';
import { formatSignedDays } from './leaveText';

const daysSchema = allowNumber({ min: 0, max: MAX_YEARLY_DAYS, maxDecimals: 2 });
const schema = z.object({
  name: requireText('Enter a name', 60),
  isPaid: z.boolean(),
  yearlyDays: daysSchema,
  carryForwardCap: daysSchema,
});

function LeaveTypeForm({ leaveType, onSaved }: { leaveType?: LeaveType; onSaved: () => void }) {
  const form = useApiForm({
    schema,
    defaultValues: {
      name: leaveType?.name ?? '',
      isPaid: leaveType?.isPaid ?? true,
      yearlyDays: String(leaveType?.yearlyDays || ''),
      carryForwardCap: String(leaveType?.carryForwardCap ?? ''),
    },
    send: ({ name, isPaid, yearlyDays, carryForwardCap }, { id }) => {
      const values = isPaid ? { name, yearlyDays: yearlyDays ?? 0, carryForwardCap } : { name };
      return leaveType ? updateLeaveType(leaveType.id, values) : createLeaveType({ id, isPaid, ...values });
    },
    invalidates: BALANCE_PATHS,
    successMessage: 'Leave type saved',
    onSuccess: onSaved,
  });
  const { control } = form;
  const [isPaid, yearlyDaysText] = useWatch({ control, name: ['isPaid', 'yearlyDays'] });
  const isAllocated = leaveType?.isAllocated ?? isPaid;
  const dayChange = (parseDecimal(yearlyDaysText) ?? 0) - (leaveType?.yearlyDays ?? 0);

  return (
    <FormScreen title={leaveType ? 'Edit leave type' : 'New leave type'} form={form} submitLabel="Save leave type">
      <Card>
        <TextField control={control} name="name" label="Name" placeholder="Parental" />
        {!leaveType && (
          <SwitchField control={control} name="isPaid" label="Paid" hint="Unpaid leave is deducted from pay" />
        )}
        {isAllocated && (
          <>
            <NumberField
              control={control}
              name="yearlyDays"
              label="Days a year"
              unit="days"
              placeholder="0"
              returnKeyType="next"
            />
            <NumberField
              control={control}
              name="carryForwardCap"
              label="Carry-forward limit"
              unit="days"
              placeholder="No limit"
              hint="Unused days above this expire on 1 January."
            />
          </>
        )}
      </Card>
      {isAllocated && dayChange !== 0 && (
        <Panel
          title="This year's balances"
          value={formatSignedDays(dayChange)}
          accent={dayChange < 0 ? 'warning' : 'primary'}
          caption="Applies to everyone when you save, in proportion for this year's joiners. Imported opening balances stay as they are."
        />
      )}
    </FormScreen>
  );
}

function EditLeaveTypeForm({ id, onSaved }: { id: string; onSaved: () => void }) {
  const query = useListLeaveTypes();
  return (
    <QueryScreen title="Edit leave type" query={query} isForm>
      {({ results }) => (
        <LeaveTypeForm leaveType={results.find((leaveType) => leaveType.id === id)} onSaved={onSaved} />
      )}
    </QueryScreen>
  );
}

export function LeaveTypeFormScreen({ route, navigation }: DomainScreenProps<LeaveStackParamList, 'LeaveTypeForm'>) {
  const onSaved = () => navigation.goBack();
  return route.params ? (
    <EditLeaveTypeForm id={route.params.id} onSaved={onSaved} />
  ) : (
    <LeaveTypeForm onSaved={onSaved} />
  );
}
