import type { Employee, ListEmployeesRecruitStage, ExitRequestExitReason } from '@crewfold/api-client';

import type { PickedRecord, StatusPillProps } from '../../components';

export type RecruitStage = NonNullable<ListEmployeesRecruitStage>;

export const STAGE_LABELS: Record<RecruitStage, string> = {
  applied: 'Applied',
  interview: 'Interview',
  offer: 'Offer',
  hired: 'Hired',
};

export const EXIT_REASON_LABELS: Record<ExitRequestExitReason, string> = {
  resignation: 'Resignation',
  termination: 'Termination',
  retirement: 'Retirement',
};

export function getStatusPill({ status, recruitStage, joinDate, exitDate }: Employee, today: string): StatusPillProps {
  if (status === 'candidate') {
    return { label: `Candidate · ${STAGE_LABELS[recruitStage ?? 'applied']}`, accent: 'blue' };
  }
  if (status === 'exited') {
    return { label: 'Left', accent: 'slate' };
  }
  if (exitDate) {
    return { label: 'Leaving', accent: 'warning' };
  }
  return joinDate && joinDate > today ? { label: 'Joining', accent: 'blue' } : { label: 'Active', accent: 'success' };
}

export function describePosition({ jobTitle, department }: Employee): string {
  return [jobTitle, department].filter(Boolean).join(' · ');
}

export function getManager(employee: Employee | undefined): PickedRecord | null {
  return employee?.managerId ? { id: employee.managerId, name: employee.managerName ?? '' } : null;
}
