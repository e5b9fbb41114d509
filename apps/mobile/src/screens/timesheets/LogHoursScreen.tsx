import { Notice } from '../../components';
import { useFormat } from '../../hooks';
import type { TimesheetsStackParamList } from '../../navigation/TimesheetsStack';
import type { DomainScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../store/sessionStore';
import { EntryForm } from './components/EntryForm';
import { useQueuedSave } from './hooks/useQueuedSave';
import { quickEntryKind } from './timesheetQueue';
import { NO_WORK } from './work';

export function LogHoursScreen({ navigation, route }: DomainScreenProps<TimesheetsStackParamList, 'LogHours'>) {
  const format = useFormat();
  const { employeeId } = useCurrentUser();
  const { date = format.today(), work = NO_WORK, rejectedId } = route.params ?? {};
  const { rejectedItem, saveEntry } = useQueuedSave(quickEntryKind, rejectedId);
  return (
    <EntryForm
      title="Log hours"
      employeeId={employeeId}
      initialValues={rejectedItem?.payload ?? { work, date, note: '' }}
      notice={rejectedItem?.reason ? <Notice tone="error" message={rejectedItem.reason} /> : null}
      send={saveEntry}
      onSuccess={() => navigation.goBack()}
    />
  );
}
