import type { NoticeTarget } from '@crewfold/api-client';

import type { IconName } from '../../components';
import { ACCESS, type AccessRule } from '../../constants/access';
import type { Accent } from '../../constants/theme';
import type { RootNavigation } from '../../navigation/types';

interface TargetDefinition {
  icon: IconName;
  accent: Accent;
  /** The module that holds the record. A notice outlives its module being disabled. */
  access: AccessRule;
  open: (navigation: RootNavigation, id: string) => void;
}

function openRequest(navigation: RootNavigation, id: string): void {
  navigation.navigate('Request', { screen: 'RequestDetail', params: { id } });
}

/** How each kind of notice looks, and the screen that it opens. */
export const NOTICE_TARGETS: Record<NoticeTarget, TargetDefinition> = {
  leave: { icon: 'beach', accent: 'success', access: ACCESS.leave, open: openRequest },
  overtime: { icon: 'clock-plus-outline', accent: 'warning', access: ACCESS.leave, open: openRequest },
  correction: { icon: 'clock-edit-outline', accent: 'blue', access: ACCESS.attendance, open: openRequest },
  meeting: {
    icon: 'account-group-outline',
    accent: 'primary',
    access: ACCESS.everyone,
    open: (navigation, id) => navigation.navigate('Meetings', { screen: 'MeetingDetail', params: { id } }),
  },
  letter: {
    icon: 'file-certificate-outline',
    accent: 'pink',
    access: ACCESS.letters,
    open: (navigation, id) => navigation.navigate('Letters', { screen: 'LetterDetail', params: { id } }),
  },
  payslip: {
    icon: 'cash-multiple',
    accent: 'teal',
    access: ACCESS.payslips,
    open: (navigation, id) => navigation.navigate('Payroll', { screen: 'PayslipDetail', params: { id } }),
  },
  task: {
    icon: 'clipboard-check-outline',
    accent: 'indigo',
    access: ACCESS.projects,
    open: (navigation, taskId) => navigation.navigate('Projects', { screen: 'TaskDetail', params: { taskId } }),
  },
};
