import {
  createEstimation,
  updateEstimation,
  useGetEstimation,
  type Estimation,
  type EstimationLineRequest,
} from '@crewfold/api-client';
import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Card, FormScreen, Notice, NumberField, Panel, QueryScreen, TextField } from '../../components';
import { useApiForm, useFormat } from '../../hooks';
import type { ProjectsStackParamList } from '../../navigation/ProjectsStack';
import type { DomainScreenProps } from '../../navigation/types';
import { allowNumber, allowText } from '../../utils/fieldSchemas';
import { parseDecimal } from '../../utils/numbers';
import { LinesEditor } from './components/LinesEditor';
import { OverheadNotice } from './components/OverheadNotice';
import { buildTotalsHero } from './estimationText';
import { calculateTotals, MAX_OVERHEAD_PCT } from './estimationTotals';

type Props = DomainScreenProps<ProjectsStackParamList, 'EstimationForm'>;

const schema = z.object({
  lines: z
    .array(z.custom<EstimationLineRequest>())
    .refine((lines) => lines.some(({ kind }) => kind !== 'overhead'), 'Add a material or labour line.'),
  overheadPct: allowNumber({ min: 0, max: MAX_OVERHEAD_PCT, maxDecimals: 2 }).transform((value) => value ?? 0),
  notes: allowText(2000),
});

function EstimationForm({ source, navigation, route }: Props & { source?: Estimation }) {
  const { taskId, isCopy } = route.params;
  const draft = isCopy ? undefined : source;
  const format = useFormat();
  const form = useApiForm({
    schema,
    defaultValues: {
      lines: source?.lines.map(({ kind, desc, qty, rate }) => ({ kind, desc, qty, rate })) ?? [],
      overheadPct: String(source?.overheadPct ?? ''),
      notes: source?.notes ?? '',
    },
    send: (values, { id }) =>
      draft ? updateEstimation(draft.id, values) : createEstimation({ id, taskId, ...values }),
    invalidates: ['/estimations'],
    successMessage: 'Draft saved',
    onSuccess: ({ id }) => (draft ? navigation.goBack() : navigation.replace('EstimationDetail', { estimationId: id })),
  });
  const { control } = form;
  const { field: lines, fieldState: linesState } = useController({ control, name: 'lines' });
  const overheadPct = parseDecimal(useWatch({ control, name: 'overheadPct' })) ?? 0;
  const totals = calculateTotals(lines.value, overheadPct, format.currency);

  return (
    <FormScreen
      title={draft ? `Edit ${draft.reference}` : 'New estimation'}
      hero={buildTotalsHero(totals, format)}
      form={form}
      submitLabel="Save draft"
    >
      {linesState.error?.message ? <Notice tone="error" message={linesState.error.message} /> : null}
      <LinesEditor lines={lines.value} onChange={lines.onChange} />
      <Card>
        <NumberField
          control={control}
          name="overheadPct"
          label="Overhead percentage"
          hint="Added to materials and labour."
          placeholder="0"
          unit="%"
        />
        <OverheadNotice
          totals={totals}
          onUsePercentage={(value) =>
            form.setValue('overheadPct', String(value), { shouldDirty: true, shouldValidate: true })
          }
        />
        <Panel title="Total" value={format.money(totals.total)} />
        <TextField
          control={control}
          name="notes"
          label="Notes for the customer"
          placeholder="Validity, payment terms, exclusions"
          multiline
        />
      </Card>
    </FormScreen>
  );
}

function PrefilledEstimationForm({ estimationId, ...props }: Props & { estimationId: string }) {
  const query = useGetEstimation(estimationId);
  return (
    <QueryScreen title="Estimation" query={query} isForm>
      {(source) => <EstimationForm {...props} source={source} />}
    </QueryScreen>
  );
}

export function EstimationFormScreen(props: Props) {
  const { estimationId } = props.route.params;
  return estimationId ? (
    <PrefilledEstimationForm {...props} estimationId={estimationId} />
  ) : (
    <EstimationForm {...props} />
  );
}
