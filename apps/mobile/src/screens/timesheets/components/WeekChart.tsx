import { format as formatPattern, parseISO } from 'date-fns';
import { View } from 'react-native';

import { Text, Touchable, WideCard } from '../../../components';
import { radius, spacing } from '../../../constants/theme';
import { createStyles, useFormat } from '../../../hooks';
import { getWeekRange, listWeekDates } from '../../../utils/dates';
import { formatHours, formatNumber } from '../../../utils/numbers';
import type { WeekEntry } from '../hooks/useWeekEntries';
import { sumHours } from '../hours';

const BAR_HEIGHT = 52;
/** A full bar, unless a day of the week was longer. */
const STANDARD_DAY_HOURS = 8;
const MAX_FONT_SCALE = 1.15;

interface WeekChartProps {
  entries: readonly WeekEntry[];
  /** False while the server's entries are unknown, so that a day is not shown as 0 hours. */
  isLoaded: boolean;
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function WeekChart({ entries, isLoaded, selectedDate, onSelect }: WeekChartProps) {
  const styles = useStyles();
  const format = useFormat();
  const days = listWeekDates(selectedDate).map((date) => ({
    date,
    hours: sumHours(entries.filter((entry) => entry.date === date)),
  }));
  const fullBarHours = Math.max(STANDARD_DAY_HOURS, ...days.map(({ hours }) => hours));
  const isCurrentWeek = getWeekRange(selectedDate).from === getWeekRange(format.today()).from;

  return (
    <WideCard style={styles.card}>
      <View accessible style={styles.heading}>
        <Text variant="section">{isCurrentWeek ? 'This week' : 'Week total'}</Text>
        <Text variant="section" color="primary" isTabular>
          {isLoaded ? formatHours(sumHours(days)) : '–'}
        </Text>
      </View>
      <View role="radiogroup" aria-label="Day" style={styles.days}>
        {days.map(({ date, hours }) => (
          <Touchable
            key={date}
            role="radio"
            aria-checked={date === selectedDate}
            label={`${format.date(date, 'weekday')}${isLoaded ? `, ${formatHours(hours)}` : ''}`}
            onPress={() => onSelect(date)}
            style={[styles.day, date === selectedDate && styles.selectedDay]}
          >
            <Text variant="pill" color={hours ? 'text' : 'textSecondary'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {hours ? formatNumber(hours) : '–'}
            </Text>
            <View style={styles.track}>
              <View style={[styles.fill, { height: (BAR_HEIGHT * hours) / fullBarHours }]} />
            </View>
            <Text
              variant="pill"
              color={date === selectedDate ? 'primary' : 'textSecondary'}
              isCentered
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {formatPattern(parseISO(date), "EEE'\n'd")}
            </Text>
          </Touchable>
        ))}
      </View>
    </WideCard>
  );
}

const useStyles = createStyles(({ colors, getTint }) => ({
  card: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingHorizontal: spacing.md },
  days: { flexDirection: 'row' },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.card,
  },
  selectedDay: { backgroundColor: colors.primaryTint, borderColor: getTint('primary', 0.35) },
  track: {
    width: 24,
    height: BAR_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: 8,
    backgroundColor: colors.sunken,
  },
  fill: { backgroundColor: colors.primary },
}));
