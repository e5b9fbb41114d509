import {
  getListOneTimeLoginsQueryKey,
  issueLogins,
  listOneTimeLogins,
  useGetLoginProgress,
  type LoginProgress,
  type OneTimeLogin,
} from '@crewfold/api-client';
import { useState } from 'react';

import {
  Button,
  EmptyState,
  Notice,
  PagedList,
  Panel,
  ProgressBar,
  QueryView,
  Row,
  Screen,
  SearchField,
} from '../../components';
import { LOGIN_PATHS } from '../../constants/stalePaths';
import { useApiAction, usePagedQuery, useShareDownload } from '../../hooks';
import { formatCount, formatNumber } from '../../utils/numbers';
import { OneTimeLoginSheet } from './OneTimeLoginSheet';

const TITLE = 'Logins to hand out';
const POLL_INTERVAL_MS = 1000;

function IssueButton({ count, variant }: { count: number; variant?: 'outline' }) {
  const issue = useApiAction({ send: () => issueLogins(), invalidates: LOGIN_PATHS });
  const label = `Create ${formatCount(count, 'login')}`;
  return (
    <Button icon="key-outline" variant={variant} label={label} isLoading={issue.isPending} onPress={issue.mutate} />
  );
}

function ReadyLogins({ progress }: { progress: LoginProgress }) {
  const [search, setSearch] = useState('');
  const [openLogin, setOpenLogin] = useState<OneTimeLogin | null>(null);
  const share = useShareDownload();
  const query = usePagedQuery([...getListOneTimeLoginsQueryKey({ search }), progress.readyCount], (cursor, signal) =>
    listOneTimeLogins({ search, cursor }, signal),
  );
  return (
    <Screen
      title={TITLE}
      subtitle={`${formatNumber(progress.readyCount)} not used yet`}
      isScrollable={false}
      toolbar={<SearchField label="Search people" onSearch={setSearch} />}
      footer={
        <Button
          icon="share-variant-outline"
          label="Share as a spreadsheet"
          isLoading={share.isPending}
          onPress={() => share.mutate({ path: '/one-time-logins/export', name: 'one-time-passwords.xlsx' })}
        />
      }
    >
      <PagedList
        query={query}
        isFiltered={search !== ''}
        header={
          <>
            <Notice message="Tap a name to see its password. Passwords stay here for 14 days, or until they are replaced." />
            {progress.withoutLoginCount > 0 && <IssueButton count={progress.withoutLoginCount} variant="outline" />}
          </>
        }
        renderItem={(login) => (
          <Row
            avatarName={login.name}
            title={login.name}
            subtitle={`${login.username} · ${login.department}`}
            onPress={() => setOpenLogin(login)}
          />
        )}
        empty={{ icon: 'check-circle-outline', title: 'All handed out', message: 'Everyone has chosen a password.' }}
      />
      <OneTimeLoginSheet login={openLogin} onClose={() => setOpenLogin(null)} />
    </Screen>
  );
}

function IssuingState({ progress: { queuedCount, readyCount, withoutLoginCount } }: { progress: LoginProgress }) {
  const totalCount = queuedCount + readyCount;
  if (queuedCount > 0) {
    return (
      <Panel
        title="Creating logins"
        value={`${formatNumber(readyCount)} of ${formatNumber(totalCount)}`}
        caption="You can leave this screen. The passwords will be here when you come back."
      >
        <ProgressBar label="Logins created" value={readyCount / totalCount} trackColor="card" />
      </Panel>
    );
  }
  return withoutLoginCount > 0 ? (
    <EmptyState
      icon="key-outline"
      accent="warning"
      title={`${formatCount(withoutLoginCount, 'person has', 'people have')} no login`}
      message="Each gets their employee number as a username, and a one-time password for you to hand out. An admin then adds roles such as Manager and HR."
    />
  ) : (
    <EmptyState
      icon="check-circle-outline"
      accent="success"
      title="Everyone has a login"
      message="If someone has lost their password, reset it from their page in People."
    />
  );
}

export function OneTimeLoginsScreen() {
  const query = useGetLoginProgress({
    query: { staleTime: 0, refetchInterval: ({ state }) => (state.data?.queuedCount ? POLL_INTERVAL_MS : false) },
  });
  const settledProgress = query.data?.queuedCount === 0 ? query.data : undefined;
  if (settledProgress?.readyCount) {
    return <ReadyLogins progress={settledProgress} />;
  }
  const issueCount = settledProgress?.withoutLoginCount ?? 0;
  return (
    <Screen title={TITLE} onRefresh={query.refetch} footer={issueCount > 0 && <IssueButton count={issueCount} />}>
      <QueryView query={query}>{(progress) => <IssuingState progress={progress} />}</QueryView>
    </Screen>
  );
}
