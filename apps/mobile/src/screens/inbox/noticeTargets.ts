import type { NoticeTarget } from '@crewfold/api-client';

import type { IconName } from '../../components';
import type { Accent } from '../../constants/theme';
import type { RootNavigation } from '../../navigation/types';

interface TargetDefinition {
  icon: IconName;
  accent: Accent;
  open: (navigation: RootNavigation, id: string) => void;
}

function openRequest(navigation: RootNavigation, id: string): void {
  navigation.navigate('Request', { screen: 'RequestDetail', params: { id } });
}

/** How each kind of notice looks, and the screen that it opens. */
export const NOTICE_TARGETS: Record<NoticeTarget, TargetDefinition> = {
  leave: { icon: 'beach', accent: 'success', open: openRequest },
  overtime: { icon: 'clock-plus-outline', accent: 'warning', open: openRequest },
  correction: { icon: 'clock-edit-outline', accent: 'blue', open: openRequest },
  meeting: {
    icon: 'account-group-outline',
    accent: 'primary',
    open: (navigation, id) => navigation.navigate('Meetings', { screen: 'MeetingDetail', params: { id } }),
  },
  letter: {
    icon: 'file-certificate-outline',
    accent: 'pink',
    open: (navigation, id) => navigation.navigate('Letters', { screen: 'LetterDetail', params: { id } }),
  },
  payslip: {
    icon: 'cash-multiple',
    accent: 'teal',
    open: (navigation, id) => navigation.navigate('Payroll', { screen: 'PayslipDetail', params: { id } }),
  },
  task: {
    icon: 'clipboard-check-outline',
    accent: 'indigo',
    open: (navigation, taskId) => navigation.navigate('Projects', { screen: 'TaskDetail', params: { taskId } }),
  },
};
