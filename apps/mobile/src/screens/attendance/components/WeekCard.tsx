import type { AttendanceDay } from '@crewfold/api-client';
import { format, parseISO } from 'date-fns';
import { View } from 'react-native';

import { Card, Icon, Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import { createStyles } from '../../../hooks';
import { formatDuration } from '../../../utils/numbers';

const BAR_HEIGHT = 56;
const MIN_FILL_HEIGHT = 4;
/** A full bar, unless a day of the week was longer. */
const FULL_BAR_MINUTES = 10 * 60;

function describeDay({ date, minutes, isMissingCheckOut }: AttendanceDay): string {
  return `${format(parseISO(date), 'EEEE')}, ${formatDuration(minutes)}${isMissingCheckOut ? ', missing check-out' : ''}`;
}

export function WeekCard({ week, today }: { week: readonly AttendanceDay[]; today: string }) {
  const styles = useStyles();
  const days = week.filter((day) => day.isWorkingDay || day.minutes > 0 || day.isMissingCheckOut || day.date === today);
  const totalMinutes = week.reduce((sum, day) => sum + day.minutes, 0);
  const scaleMinutes = Math.max(FULL_BAR_MINUTES, ...week.map((day) => day.minutes));
  const incompleteDayNames = week
    .filter((day) => day.isMissingCheckOut)
    .map((day) => format(parseISO(day.date), 'EEEE'));

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="section" role="heading">
          This week
        </Text>
        <Text variant="caption" isTabular>
          {formatDuration(totalMinutes)}
        </Text>
      </View>
      <View style={styles.days}>
        {days.map((day) => (
          <View key={day.date} accessible role="img" aria-label={describeDay(day)} style={styles.day}>
            <View style={[styles.track, day.isMissingCheckOut && styles.incompleteTrack]}>
              {day.isMissingCheckOut && day.minutes === 0 && <Icon name="alert-outline" size={18} color="warning" />}
              {day.minutes > 0 && (
                <View
                  style={[
                    styles.fill,
                    { height: Math.max(MIN_FILL_HEIGHT, (BAR_HEIGHT * day.minutes) / scaleMinutes) },
                  ]}
                />
              )}
            </View>
            <Text
              variant={day.date === today ? 'label' : 'caption'}
              color={day.date === today ? 'primary' : undefined}
              maxFontSizeMultiplier={1.15}
            >
              {format(parseISO(day.date), 'EEE')}
            </Text>
          </View>
        ))}
      </View>
      {incompleteDayNames.length > 0 && (
        <Text variant="caption" color="warning">{`Missing check-out: ${incompleteDayNames.join(', ')}`}</Text>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, getTint }) => ({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  days: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  day: { flex: 1, maxWidth: 36, alignItems: 'center', gap: spacing.xs },
  track: {
    alignSelf: 'stretch',
    height: BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 10,
    backgroundColor: colors.sunken,
  },
  incompleteTrack: { backgroundColor: getTint('warning', 0.16) },
  fill: { position: 'absolute', start: 0, end: 0, bottom: 0, backgroundColor: colors.primary },
}));
