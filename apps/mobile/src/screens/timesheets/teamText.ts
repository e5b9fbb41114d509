import type { EmptyStateProps } from '../../components';

export const NO_TEAM: EmptyStateProps = {
  icon: 'account-group-outline',
  title: 'Nobody reports to you yet',
  message: 'Ask HR to set you as the manager of the people in your team.',
};
