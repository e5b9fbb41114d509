import { useGetHome } from '@crewfold/api-client';
import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../components';

export function InboxButton() {
  const navigation = useNavigation();
  const unreadCount = useGetHome().data?.figures.unreadNoticeCount ?? 0;
  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
