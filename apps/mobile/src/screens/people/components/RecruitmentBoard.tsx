import {
  getListEmployeesQueryKey,
  listEmployees,
  updateEmployee,
  type Employee,
  type ListEmployeesParams,
  type StageCounts,
} from '@crewfold/api-client';
import { StyleSheet } from 'react-native';

import { Board, Text, toOptions } from '../../../components';
import { PEOPLE_PATHS } from '../../../constants/stalePaths';
import { spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks';
import { describePosition, STAGE_LABELS, type RecruitStage } from '../employment';
import type { PeopleFilter } from './EmployeeList';

const EMPTY_MESSAGES: Record<RecruitStage, string> = {
  applied: 'No new applicants. Add a candidate with +.',
  interview: 'Hold a card and drag it here when you invite someone.',
  offer: 'Hold a card and drag it here when you make an offer.',
  hired: 'Drag a card here to set a join date and pay.',
};

function CandidateDetails({ candidate }: { candidate: Employee }) {
  const format = useFormat();
  const { status, joinDate, createdAt } = candidate;
  return (
    <>
      <Text variant="caption">{describePosition(candidate)}</Text>
      <Text variant="label" color={status === 'candidate' ? 'text' : 'success'} style={styles.date}>
        {status !== 'candidate' && joinDate
          ? `${joinDate > format.today() ? 'Joins' : 'Joined'} ${format.date(joinDate)}`
          : `Applied ${format.date(format.dateOf(createdAt))}`}
      </Text>
    </>
  );
}

interface RecruitmentBoardProps {
  filter: PeopleFilter;
  counts: StageCounts | undefined;
  onOpen: (employeeId: string) => void;
  onHire: (employeeId: string) => void;
}

export function RecruitmentBoard({ filter, counts, onOpen, onHire }: RecruitmentBoardProps) {
  const isFiltered = Boolean(filter.search ?? filter.department);
  const getParams = (recruitStage: RecruitStage): ListEmployeesParams => ({
    ...filter,
    recruitStage,
    status: recruitStage === 'hired' ? 'active' : 'candidate',
  });
  return (
    <Board<Employee, RecruitStage>
      columns={toOptions(STAGE_LABELS).map(({ value: stage, label }) => ({
        stage,
        title: label,
        count: counts?.[stage],
        emptyMessage: isFiltered ? 'No results' : EMPTY_MESSAGES[stage],
      }))}
      source={{
        getQueryKey: (stage) => getListEmployeesQueryKey(getParams(stage)),
        list: (stage, cursor, signal) => listEmployees({ ...getParams(stage), cursor }, signal),
        getTitle: ({ name }) => name,
        renderDetails: (candidate) => <CandidateDetails candidate={candidate} />,
        isLocked: ({ status }) => status !== 'candidate',
      }}
      onOpen={({ id }) => onOpen(id)}
      confirmMove={({ id }, stage) => {
        if (stage === 'hired') {
          onHire(id);
        }
        return stage !== 'hired';
      }}
      move={({ id }, recruitStage) => updateEmployee(id, { recruitStage })}
      invalidates={PEOPLE_PATHS}
    />
  );
}

const styles = StyleSheet.create({ date: { marginTop: spacing.sm } });
