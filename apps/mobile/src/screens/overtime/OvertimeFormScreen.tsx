import { createOvertimeRequest } from '@crewfold/api-client';
import { useWatch } from 'react-hook-form';

import { Card, ChoiceField, Columns, DateField, FormScreen, NumberField, TextField, toOptions } from '../../components';
import { REQUEST_PATHS } from '../../constants/stalePaths';
import { useApiForm, useFormat } from '../../hooks';
import type { RequestStackParamList } from '../../navigation/RequestStack';
import type { DomainScreenProps } from '../../navigation/types';
import { ApproverCard } from '../requests/components/ApproverCard';
import { OvertimePreviewPanel } from './OvertimePreviewPanel';
import { AMOUNT_RANGES, overtimeSchema } from './overtimeSchema';

const UNIT_OPTIONS = toOptions({ hours: 'Hours', days: 'Days' });
const COMPENSATION_OPTIONS = toOptions({ cash: 'Cash', leave: 'Time off' });

export function OvertimeFormScreen({ navigation }: DomainScreenProps<RequestStackParamList, 'OvertimeForm'>) {
  const form = useApiForm({
    schema: overtimeSchema,
    defaultValues: { date: useFormat().today(), unit: 'hours', amount: '', compensation: 'cash', reason: '' },
    send: (values, { id }) => createOvertimeRequest({ id, ...values }),
    invalidates: REQUEST_PATHS,
    successMessage: 'Overtime request sent',
    fieldByErrorCode: { request_overlap: 'date', outside_employment: 'date' },
    onSuccess: () => navigation.popTo('Tabs', { screen: 'Requests', params: { scope: 'own' } }),
  });
  const { control } = form;
  const unit = useWatch({ control, name: 'unit' });
  const { min, max } = AMOUNT_RANGES[unit];

  return (
    <FormScreen title="Request overtime" form={form} submitLabel="Send request">
      <Card>
        <ChoiceField control={control} name="unit" label="Counted in" options={UNIT_OPTIONS} />
        <Columns>
          <DateField control={control} name="date" label={unit === 'days' ? 'First date' : 'Date'} />
          <NumberField control={control} name="amount" label="Extra time" unit={unit} placeholder={`${min}–${max}`} />
        </Columns>
        <ChoiceField control={control} name="compensation" label="Take it as" options={COMPENSATION_OPTIONS} />
        <TextField control={control} name="reason" label="Reason" placeholder="What was the work?" multiline />
      </Card>
      <OvertimePreviewPanel control={control} />
      <ApproverCard />
    </FormScreen>
  );
}
