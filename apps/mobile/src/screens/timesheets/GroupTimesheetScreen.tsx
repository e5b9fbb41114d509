import { ListPlaceholder, Screen } from '../../components';
import type { TimesheetsStackParamList } from '../../navigation/TimesheetsStack';
import type { DomainScreenProps } from '../../navigation/types';
import { GroupForm } from './components/GroupForm';
import { useRoster } from './hooks/useTeam';
import { NO_TEAM } from './teamText';

export function GroupTimesheetScreen({
  navigation,
  route,
}: DomainScreenProps<TimesheetsStackParamList, 'GroupTimesheet'>) {
  const roster = useRoster();
  const isComplete = roster.isLoaded && !roster.hasNextPage;
  if (!isComplete || roster.items.length === 0) {
    return (
      <Screen title="Team hours">
        <ListPlaceholder query={{ ...roster, isLoaded: isComplete }} empty={NO_TEAM} />
      </Screen>
    );
  }
  return <GroupForm roster={roster.items} rejectedId={route.params?.rejectedId} onSaved={() => navigation.goBack()} />;
}
