import { useNavigation } from '@react-navigation/native';

import { Row, RowGroup } from '../../../components';
import { formatCount } from '../../../utils/numbers';
import { useRejectedEntries } from '../hooks/useRejectedEntries';

/** Tells the user on Home that hours which they saved are not recorded. It leads to `RejectedEntries`. */
export function RejectedEntriesRow() {
  const navigation = useNavigation();
  const items = useRejectedEntries();
  if (items.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      <Row
        icon="timer-alert-outline"
        accent="error"
        title={`${formatCount(items.length, 'timesheet entry', 'timesheet entries')} rejected`}
        subtitle="These hours are not recorded. Tap to correct them."
        onPress={() => navigation.navigate('Timesheets', { screen: 'TimesheetHome' })}
      />
    </RowGroup>
  );
}
