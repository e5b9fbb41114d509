import {
  getListOpportunitiesQueryKey,
  listOpportunities,
  updateOpportunity,
  useGetPipeline,
  type Opportunity,
} from '@crewfold/api-client';
import { differenceInCalendarDays, parseISO } from 'date-fns';
import { StyleSheet, View } from 'react-native';

import { Board, Text, type BoardSource } from '../../../components';
import { OPPORTUNITY_PATHS } from '../../../constants/stalePaths';
import { spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks';
import { formatCount } from '../../../utils/numbers';
import { STAGE_KEYS, STAGES, type Stage } from '../crmStatuses';

function OpportunityDetails({ opportunity }: { opportunity: Opportunity }) {
  const format = useFormat();
  const dayCount = differenceInCalendarDays(
    parseISO(format.today()),
    parseISO(format.dateOf(opportunity.stageChangedAt)),
  );
  return (
    <>
      {opportunity.title ? <Text variant="caption">{opportunity.title}</Text> : null}
      <View style={styles.figures}>
        <Text variant="section" isTabular>
          {format.money(opportunity.value, { isRounded: true })}
        </Text>
        <Text variant="caption">{dayCount > 0 ? formatCount(dayCount, 'day') : 'Today'}</Text>
      </View>
    </>
  );
}

const SOURCE: BoardSource<Opportunity, Stage> = {
  getQueryKey: (stage) => getListOpportunitiesQueryKey({ stage }),
  list: (stage, cursor, signal) => listOpportunities({ stage, cursor }, signal),
  getTitle: ({ name }) => name,
  renderDetails: (opportunity) => <OpportunityDetails opportunity={opportunity} />,
};

export function PipelineBoard({ onOpen }: { onOpen: (id: string) => void }) {
  const format = useFormat();
  const totals = useGetPipeline().data?.stages;
  const columns = STAGE_KEYS.map((stage) => {
    const total = totals?.find((candidate) => candidate.stage === stage);
    return {
      stage,
      title: STAGES[stage].label,
      count: total?.count,
      value: total && format.money(total.totalValue, { isRounded: true }),
      emptyMessage: stage === 'prospect' ? 'Convert a lead to start a deal.' : 'Hold a card and drag it here.',
    };
  });
  return (
    <Board
      columns={columns}
      source={SOURCE}
      onOpen={({ id }) => onOpen(id)}
      move={({ id }, stage) => updateOpportunity(id, { stage })}
      invalidates={OPPORTUNITY_PATHS}
    />
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    marginTop: spacing.sm,
  },
});
