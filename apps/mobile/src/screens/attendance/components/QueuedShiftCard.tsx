import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button, Columns, Gradient, Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks';
import type { QueuedShift } from '../attendanceState';
import { EVENT_TEXT } from '../attendanceText';
import { useClockRecorder } from '../hooks/useClockRecorder';
import { CARD_RADIUS } from './AttendanceCard';
import { RejectionNotices } from './RejectionNotices';

/** Replaces `AttendanceCard` while the phone has no summary. It shows no hours, which only the server knows. */
export function QueuedShiftCard({ shift: { lastPendingEntry, nextTypes } }: { shift: QueuedShift }) {
  const navigation = useNavigation();
  const format = useFormat();
  useClockRecorder();

  return (
    <>
      <Gradient style={styles.card}>
        <View accessible style={styles.text}>
          <Text variant="caption" color="onGradient">
            {lastPendingEntry
              ? `${format.dateTime(lastPendingEntry.at)} · Pending sync`
              : "Your shift didn't load, but you can go ahead."}
          </Text>
          <Text variant="header" color="onGradient">
            {lastPendingEntry ? EVENT_TEXT[lastPendingEntry.type].past : 'Arriving or leaving?'}
          </Text>
        </View>
        <Columns>
          {nextTypes.map((type) => (
            <Button
              key={type}
              variant="onGradient"
              label={EVENT_TEXT[type].action}
              onPress={() => navigation.navigate('Attendance', { screen: 'CheckIn', params: { type } })}
            />
          ))}
        </Columns>
      </Gradient>
      <RejectionNotices />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: CARD_RADIUS },
  text: { gap: 2 },
});
