import {
  createLeaveRequest,
  useGetWorkingCalendar,
  useListLeaveBalances,
  type LeaveBalance,
  type WorkingCalendar,
} from '@crewfold/api-client';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Card, FilterChips, FormScreen, QueryScreen, SwitchField, TextField } from '../../components';
import { REQUEST_PATHS } from '../../constants/stalePaths';
import { useApiForm } from '../../hooks';
import type { LeaveStackParamList } from '../../navigation/LeaveStack';
import type { DomainScreenProps } from '../../navigation/types';
import { allowText } from '../../utils/fieldSchemas';
import type { DateRange } from '../meetings/components/MonthCalendar';
import { ApproverCard } from '../requests/components/ApproverCard';
import { LeaveCalendar } from './components/LeaveCalendar';
import { BalancePanel, LeavePreviewPanel } from './components/LeavePreviewPanel';
import { previewLeave } from './leavePreview';

const TITLE = 'Request leave';
// A cached balance must not block a request that now fits.
const ALWAYS_REFETCH = { query: { staleTime: 0 } };

const schema = z.object({
  type: z.string(),
  from: z.string(),
  to: z.string(),
  halfDay: z.boolean(),
  reason: allowText(500),
});

interface LeaveFormProps {
  balances: LeaveBalance[];
  calendar: WorkingCalendar;
  onSent: () => void;
}

function LeaveForm({ balances, calendar, onSent }: LeaveFormProps) {
  const form = useApiForm({
    schema,
    defaultValues: { type: 'annual', from: '', to: '', halfDay: false, reason: '' },
    send: (values, { id }) => createLeaveRequest({ id, ...values }),
    invalidates: REQUEST_PATHS,
    successMessage: 'Leave request sent',
    onSuccess: onSent,
  });
  const { control } = form;
  const [type, from, to, halfDay] = useWatch({ control, name: ['type', 'from', 'to', 'halfDay'] });
  const balance = balances.find((candidate) => candidate.type === type);
  const range = from ? { from, to } : null;
  const preview = balance && range && previewLeave({ ...range, halfDay }, balance, calendar);

  function setRange(nextRange: DateRange | null) {
    form.setValue('from', nextRange?.from ?? '', { shouldDirty: true });
    form.setValue('to', nextRange?.to ?? '');
    if (nextRange?.from !== nextRange?.to) {
      form.setValue('halfDay', false);
    }
  }

  return (
    <FormScreen
      title={TITLE}
      // Pinned above the button, because on a small phone the calendar pushes the preview out of view.
      form={{ ...form, submitError: preview?.problem ?? form.submitError }}
      submitLabel="Send request"
      isSubmitDisabled={!preview || preview.problem !== null}
    >
      <FilterChips
        label="Leave type"
        options={balances.map((option) => ({ value: option.type, label: option.name }))}
        value={type}
        onChange={(nextType) => form.setValue('type', nextType)}
      />
      <LeaveCalendar calendar={calendar} value={range} onChange={setRange} />
      {balance &&
        (preview ? <LeavePreviewPanel preview={preview} balance={balance} /> : <BalancePanel balance={balance} />)}
      <Card>
        <SwitchField
          control={control}
          name="halfDay"
          label="Half day"
          hint="For a single date"
          isDisabled={from !== to}
        />
        <TextField control={control} name="reason" label="Reason" placeholder="Optional" multiline />
      </Card>
      <ApproverCard />
    </FormScreen>
  );
}

export function LeaveFormScreen({ navigation }: DomainScreenProps<LeaveStackParamList, 'LeaveForm'>) {
  const balancesQuery = useListLeaveBalances(undefined, ALWAYS_REFETCH);
  const calendarQuery = useGetWorkingCalendar(ALWAYS_REFETCH);
  const showOwnRequests = () => navigation.popTo('Tabs', { screen: 'Requests', params: { scope: 'own' } });

  return (
    <QueryScreen title={TITLE} query={balancesQuery}>
      {({ results }) => (
        <QueryScreen title={TITLE} query={calendarQuery}>
          {(calendar) => <LeaveForm balances={results} calendar={calendar} onSent={showOwnRequests} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
