import {
  getListNoticesQueryKey,
  listNotices,
  markAllNoticesRead,
  markNoticeRead,
  useGetHome,
  type Notice,
} from '@crewfold/api-client';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { FilterChips, IconButton, PagedList, Screen, useToast, type EmptyStateProps } from '../../components';
import { isAllowed } from '../../constants/access';
import { NOTICE_PATHS } from '../../constants/stalePaths';
import { useApiAction, useFormat, usePagedQuery } from '../../hooks';
import type { RootNavigation } from '../../navigation/types';
import { useCurrentUser } from '../../store/sessionStore';
import { NoticeRow } from './NoticeRow';
import { NOTICE_TARGETS } from './noticeTargets';

const EMPTY_STATES = {
  all: {
    icon: 'bell-outline',
    title: 'Nothing here yet',
    message: 'Requests, decisions, meetings and letters show up here as they happen.',
  },
  unread: { icon: 'bell-check-outline', title: "You're all caught up", message: 'Older notices are under All.' },
} satisfies Record<string, EmptyStateProps>;

export function InboxScreen() {
  const navigation = useNavigation<RootNavigation>();
  const format = useFormat();
  const user = useCurrentUser();
  const showToast = useToast();
  const [filter, setFilter] = useState<keyof typeof EMPTY_STATES>('all');
  const unreadCount = useGetHome().data?.figures.unreadNoticeCount ?? 0;
  const params = filter === 'unread' ? { isUnread: true } : {};
  const query = usePagedQuery(getListNoticesQueryKey(params), (cursor, signal) =>
    listNotices({ ...params, cursor }, signal),
  );
  const markAllRead = useApiAction({ send: () => markAllNoticesRead(), invalidates: NOTICE_PATHS });
  const markRead = useApiAction({
    send: (id: string) => markNoticeRead(id),
    invalidates: NOTICE_PATHS,
    // The user asked to open the record. After a failure the notice simply stays unread.
    onError: () => undefined,
  });

  function openNotice({ id, target, targetId, readAt }: Notice) {
    if (readAt === null) {
      markRead.mutate(id);
    }
    const { access, open } = NOTICE_TARGETS[target];
    if (isAllowed(user, access)) {
      open(navigation, targetId);
    } else {
      showToast("This can't be opened: your admin has turned its module off.", { isError: true });
    }
  }

  return (
    <Screen
      title="Inbox"
      isScrollable={false}
      actions={
        unreadCount > 0 && (
          <IconButton
            icon="check-all"
            label="Mark all as read"
            isDisabled={markAllRead.isPending}
            onPress={markAllRead.mutate}
          />
        )
      }
      toolbar={
        <FilterChips
          label="Show"
          value={filter}
          onChange={setFilter}
          options={[
            { value: 'all', label: 'All' },
            { value: 'unread', label: 'Unread', count: unreadCount },
          ]}
        />
      }
    >
      <PagedList
        query={query}
        empty={EMPTY_STATES[filter]}
        getGroupTitle={({ createdAt }) => format.relativeDate(format.dateOf(createdAt))}
        renderItem={(notice) => <NoticeRow notice={notice} onPress={() => openNotice(notice)} />}
      />
    </Screen>
  );
}
