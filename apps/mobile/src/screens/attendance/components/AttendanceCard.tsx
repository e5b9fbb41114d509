import type { AttendanceSummary } from '@crewfold/api-client';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button, Gradient, Skeleton, Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useFormat, useIsLargeText, type Format } from '../../../hooks';
import { formatDuration } from '../../../utils/numbers';
import type { AttendanceState } from '../attendanceState';
import { EVENT_TEXT } from '../attendanceText';
import { useAttendanceState } from '../hooks/useAttendanceState';
import { useClockRecorder } from '../hooks/useClockRecorder';
import { RejectionNotices } from './RejectionNotices';

const CARD_HEIGHT = 92;
export const CARD_RADIUS = 20;

function describeShift(state: AttendanceState, format: Format): { caption: string; headline: string } {
  const entry = state.openCheckIn ?? state.entries.find(({ status }) => status !== 'rejected');
  if (!entry) {
    return { caption: 'Ready to start?', headline: 'Not checked in' };
  }
  // A night shift's minutes belong to the day of its check-in.
  const closedHeadline = state.todayMinutes > 0 ? `${formatDuration(state.todayMinutes)} today` : 'Shift ended';
  const suffix = entry.status === 'pending_sync' ? 'Pending sync' : entry.geofenceName;
  return {
    caption: [`${EVENT_TEXT[entry.type].past} ${format.time(entry.at)}`, suffix].filter(Boolean).join(' · '),
    headline: state.openCheckIn ? formatDuration(state.openMinutes) : closedHeadline,
  };
}

/** Home's view of the shift, with the button that opens the camera. Without `summary` it is a skeleton. */
export function AttendanceCard({ summary }: { summary: AttendanceSummary | null | undefined }) {
  const navigation = useNavigation();
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const state = useAttendanceState(summary);
  useClockRecorder();

  if (!state) {
    return <Skeleton height={CARD_HEIGHT} borderRadius={CARD_RADIUS} />;
  }
  const { caption, headline } = describeShift(state, format);
  return (
    <>
      <Gradient style={[styles.card, !isLargeText && styles.row]}>
        <View accessible style={[styles.text, !isLargeText && styles.fill]}>
          <Text variant="caption" color="onGradient">
            {caption}
          </Text>
          <Text
            variant={state.openCheckIn ? 'display' : 'header'}
            color="onGradient"
            isTabular={state.openCheckIn !== null}
          >
            {headline}
          </Text>
        </View>
        <Button
          variant="onGradient"
          label={EVENT_TEXT[state.nextType].action}
          onPress={() => navigation.navigate('Attendance', { screen: 'CheckIn', params: { type: state.nextType } })}
        />
      </Gradient>
      <RejectionNotices />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: CARD_HEIGHT,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: CARD_RADIUS,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { gap: 2 },
  fill: { flex: 1 },
});
