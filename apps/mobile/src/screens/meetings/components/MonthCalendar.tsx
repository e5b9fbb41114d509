import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { Stepper, Text, Touchable, WideCard } from '../../../components';
import { MIN_TARGET_SIZE, radius, spacing, type Accent, type ColorName } from '../../../constants/theme';
import { createStyles, useFormat, useTheme } from '../../../hooks';
import { formatMonth, listMonthDates } from '../../../utils/dates';
import { WEEKDAY_NAMES } from '../../../utils/weekdays';

const MAX_FONT_SCALE = 1.3;
const DAY_SIZE = 38;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** The first and last selected dates, which are equal when one date is selected. */
export interface DateRange {
  from: string;
  to: string;
}

export interface DayDetails {
  /** One dot per accent, explained by the legend. */
  accents: Accent[];
  /** Follow the date in the day's accessibility label. */
  notes: string[];
  isDayOff?: boolean;
}

/** The library passes this to `DayCell` as `marking`, and reads `accessibilityLabel` itself. */
interface DayMarking extends Partial<DayDetails> {
  accessibilityLabel?: string;
  role?: 'radio' | 'checkbox';
  isToday?: boolean;
  isInRange?: boolean;
  startingDay?: boolean;
  endingDay?: boolean;
}

interface DayCellProps {
  date?: DateData;
  marking?: DayMarking;
  onPress?: (date?: DateData) => void;
}

function getUnselectedColor({ isToday, isInRange, isDayOff }: DayMarking): ColorName {
  if (isDayOff) {
    return 'textSecondary';
  }
  return isToday || isInRange ? 'primary' : 'text';
}

function DayCell({ date, marking = {}, onPress }: DayCellProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { accessibilityLabel = '', accents = [], role, isDayOff, isToday, isInRange, startingDay, endingDay } = marking;
  const isEndpoint = startingDay || endingDay;
  return (
    <Touchable
      role={role}
      label={accessibilityLabel}
      aria-checked={Boolean(isInRange)}
      onPress={() => onPress?.(date)}
      style={styles.day}
    >
      {isInRange && <View style={[styles.band, startingDay && styles.bandStart, endingDay && styles.bandEnd]} />}
      <View style={[styles.dayNumber, isToday && styles.today, isEndpoint && styles.endpoint]}>
        <Text
          variant="control"
          color={isEndpoint ? 'onPrimary' : getUnselectedColor(marking)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={isDayOff && styles.dayOff}
        >
          {date?.day}
        </Text>
        <View style={styles.dots}>
          {accents.map((accent) => (
            <View key={accent} style={[styles.dot, { backgroundColor: colors[isEndpoint ? 'onPrimary' : accent] }]} />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

function WeekdayHeader() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAY_NAMES.map((weekday) => (
        <Text
          key={weekday}
          variant="pill"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.weekday}
        >
          {weekday}
        </Text>
      ))}
    </View>
  );
}

function Legend({ items }: { items: MonthCalendarProps['legend'] }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({ label, accent }) => (
        <View key={label} style={styles.legendItem}>
          <View style={[styles.dot, { backgroundColor: colors[accent] }]} />
          <Text variant="pill" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface MonthCalendarProps {
  month: string;
  selection: DateRange | null;
  /** Presents the days as checkboxes, because several can be selected. Otherwise they are radio buttons. */
  selectsRange?: boolean;
  legend: readonly { label: string; accent: Accent }[];
  describeDay: (date: string) => DayDetails;
  onPressDate: (date: string) => void;
  onStepMonth: (step: -1 | 1) => void;
}

/** A card with one month's days, from Monday. */
export function MonthCalendar(props: MonthCalendarProps) {
  const { month, selection, selectsRange, legend, describeDay, onPressDate, onStepMonth } = props;
  const styles = useStyles();
  const format = useFormat();
  // The library's own "today" follows the phone's timezone.
  const today = format.today();

  function buildMarking(date: string): DayMarking {
    const details = describeDay(date);
    return {
      ...details,
      accessibilityLabel: [format.date(date, 'weekday'), ...details.notes].join(', '),
      role: selectsRange ? 'checkbox' : 'radio',
      isToday: date === today,
      isInRange: selection !== null && selection.from <= date && date <= selection.to,
      startingDay: date === selection?.from,
      endingDay: date === selection?.to,
    };
  }

  return (
    <WideCard style={styles.card}>
      <View style={styles.stepper}>
        <Stepper title={formatMonth(month)} unit="month" onStep={onStepMonth} />
      </View>
      <View role={selectsRange ? 'group' : 'radiogroup'} aria-label={formatMonth(month)}>
        <Calendar
          key={month}
          current={`${month}-01`}
          firstDay={1}
          hideExtraDays
          theme={CALENDAR_THEME}
          customHeader={WeekdayHeader}
          dayComponent={DayCell}
          markedDates={Object.fromEntries(listMonthDates(month).map((date) => [date, buildMarking(date)]))}
          onDayPress={({ dateString }) => onPressDate(dateString)}
        />
      </View>
      <Legend items={legend} />
    </WideCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.sm, paddingHorizontal: 0, paddingVertical: spacing.md },
  stepper: { paddingHorizontal: spacing.md },
  weekdays: { flexDirection: 'row', paddingVertical: spacing.xs },
  weekday: { flex: 1 },
  day: { alignSelf: 'stretch', minHeight: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  dayNumber: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  today: { borderWidth: 1.5, borderColor: colors.primary },
  endpoint: { backgroundColor: colors.primary },
  dayOff: { textDecorationLine: 'line-through' },
  band: { position: 'absolute', start: 0, end: 0, height: DAY_SIZE, backgroundColor: colors.primaryTint },
  bandStart: { start: '50%' },
  bandEnd: { end: '50%' },
  dots: { position: 'absolute', bottom: 4, flexDirection: 'row', gap: 2 },
  dot: { width: 5, height: 5, borderRadius: radius.pill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
