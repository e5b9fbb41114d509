import { useGetEstimation, type Estimation } from '@crewfold/api-client';

import {
  Button,
  Columns,
  DetailRow,
  DetailSection,
  IconButton,
  QueryView,
  Row,
  RowGroup,
  Screen,
  Section,
  StatusPill,
  TextSection,
} from '../../components';
import { useFormat } from '../../hooks';
import type { ProjectsStackParamList } from '../../navigation/ProjectsStack';
import type { DomainScreenProps } from '../../navigation/types';
import { LineRow } from './components/LineRow';
import { OverheadNotice } from './components/OverheadNotice';
import { buildTotalsHero, ESTIMATION_STATUS, LINE_KIND_TEXT, LINE_KINDS } from './estimationText';
import { calculateTotals } from './estimationTotals';
import { useEstimationActions } from './useEstimationActions';

function EstimationContent({ estimation, onOpenTask }: { estimation: Estimation; onOpenTask: () => void }) {
  const format = useFormat();
  const { lines, overheadPct, sentAt, notes } = estimation;
  return (
    <>
      <RowGroup>
        <Row
          icon="clipboard-check-outline"
          accent="indigo"
          title={estimation.taskTitle}
          subtitle={`${estimation.projectName} · ${estimation.customer}`}
          onPress={onOpenTask}
        />
        {sentAt && <DetailRow label="Sent" value={format.dateTime(sentAt)} />}
      </RowGroup>
      {LINE_KINDS.filter((kind) => lines.some((line) => line.kind === kind)).map((kind) => (
        <Section key={kind} title={LINE_KIND_TEXT[kind].title}>
          <RowGroup>{lines.map((line, index) => line.kind === kind && <LineRow key={index} line={line} />)}</RowGroup>
        </Section>
      ))}
      <DetailSection
        title="Summary"
        items={[
          { label: 'Materials and labour', value: format.money(estimation.subtotal) },
          {
            label: `Overheads, ${overheadPct}%`,
            hint: lines.some(({ kind }) => kind === 'overhead') ? 'Covers the overhead lines' : undefined,
            value: format.money(estimation.overheadAmount),
          },
          { label: 'Total', value: format.money(estimation.total), isTotal: true },
        ]}
      />
      <TextSection title="Notes for the customer" text={notes} />
    </>
  );
}

export function EstimationDetailScreen({
  navigation,
  route,
}: DomainScreenProps<ProjectsStackParamList, 'EstimationDetail'>) {
  const { estimationId } = route.params;
  const format = useFormat();
  const query = useGetEstimation(estimationId);
  const actions = useEstimationActions(estimationId, () => navigation.goBack());
  const estimation = query.data;
  const totals = estimation && calculateTotals(estimation.lines, estimation.overheadPct, format.currency);
  const isDraft = estimation?.status === 'draft';

  function renderFooter({ taskId }: Estimation) {
    const openForm = () => navigation.push('EstimationForm', { taskId, estimationId, isCopy: !isDraft });
    return (
      <Columns>
        <Button variant="outline" label={isDraft ? 'Edit' : 'Make a copy'} onPress={openForm} />
        <Button
          variant="solid"
          label={isDraft ? 'Send' : 'Share PDF'}
          isLoading={actions.isBusy}
          onPress={isDraft ? actions.sendDraft : actions.shareAgain}
        />
      </Columns>
    );
  }

  return (
    <Screen
      title={estimation?.reference ?? 'Estimation'}
      hero={buildTotalsHero(totals, format)}
      onRefresh={query.refetch}
      actions={
        <>
          {estimation && <StatusPill {...ESTIMATION_STATUS[estimation.status]} />}
          {isDraft && (
            <IconButton
              icon="trash-can-outline"
              label="Delete draft"
              variant="onGradient"
              onPress={actions.deleteDraft}
            />
          )}
        </>
      }
      footer={estimation && renderFooter(estimation)}
    >
      {isDraft && totals && <OverheadNotice totals={totals} onUsePercentage={actions.setOverheadPct} />}
      <QueryView query={query}>
        {(loadedEstimation) => (
          <EstimationContent
            estimation={loadedEstimation}
            onOpenTask={() => navigation.navigate('TaskDetail', { taskId: loadedEstimation.taskId }, { pop: true })}
          />
        )}
      </QueryView>
    </Screen>
  );
}
