import { updateEmployee, type Employee } from '@crewfold/api-client';

import { Button } from '../../../components';
import { PEOPLE_PATHS } from '../../../constants/stalePaths';
import { useApiAction } from '../../../hooks';
import { STAGE_LABELS, type RecruitStage } from '../employment';

const NEXT_STAGES: Partial<Record<RecruitStage, RecruitStage>> = { applied: 'interview', interview: 'offer' };

/** Hiring is offered at every stage, with the next stage until there is an offer. */
export function CandidateActions({ candidate, onHire }: { candidate: Employee; onHire: () => void }) {
  const nextStage = NEXT_STAGES[candidate.recruitStage ?? 'applied'];
  const move = useApiAction({
    send: (recruitStage: RecruitStage) => updateEmployee(candidate.id, { recruitStage }),
    invalidates: PEOPLE_PATHS,
    successMessage: 'Candidate moved',
  });
  if (!nextStage) {
    return <Button label="Hire" onPress={onHire} />;
  }
  return (
    <>
      <Button
        label={`Move to ${STAGE_LABELS[nextStage].toLowerCase()}`}
        isLoading={move.isPending}
        onPress={() => move.mutate(nextStage)}
      />
      <Button variant="outline" label="Hire" onPress={onHire} />
    </>
  );
}
