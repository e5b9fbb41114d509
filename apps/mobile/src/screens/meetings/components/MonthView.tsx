import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { Stepper, Text, Touchable, WideCard } from '../../../components';
import { MIN_TARGET_SIZE, radius, spacing } from '../../../constants/theme';
import { createStyles, useFormat, useTheme } from '../../../hooks';
import { addMonthsToMonth, formatMonth, listMonthDates } from '../../../utils/dates';
import { formatCount } from '../../../utils/numbers';
import { WEEKDAY_NAMES } from '../../../utils/weekdays';
import { AGENDA_KINDS, type DayAgenda } from '../agenda';

const MAX_FONT_SCALE = 1.3;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface DayMarking {
  selected?: boolean;
  today?: boolean;
  accessibilityLabel?: string;
  dots?: { color: string }[];
}

interface DayCellProps {
  date?: DateData;
  marking?: DayMarking;
  onPress?: (date?: DateData) => void;
}

function DayCell({ date, marking = {}, onPress }: DayCellProps) {
  const styles = useStyles();
  const { selected: isSelected, today: isToday, accessibilityLabel = '', dots = [] } = marking;
  const unselectedColor = isToday ? 'primary' : 'text';
  return (
    <Touchable
      role="radio"
      label={accessibilityLabel}
      aria-checked={Boolean(isSelected)}
      onPress={() => onPress?.(date)}
      style={styles.day}
    >
      <View style={[styles.dayNumber, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant="control"
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {date?.day}
        </Text>
        <View style={styles.dots}>
          {dots.map(({ color }) => (
            <View key={color} style={[styles.dot, isSelected ? styles.selectedDot : { backgroundColor: color }]} />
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

function Legend() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {AGENDA_KINDS.map(({ label, accent }) => (
        <View key={label} style={styles.legendItem}>
          <View style={[styles.dot, { backgroundColor: colors[accent] }]} />
          <Text variant="pill" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

function describeAgenda({ meetings, holidays, leave }: DayAgenda): string[] {
  return [
    ...(meetings.length > 0 ? [formatCount(meetings.length, 'meeting')] : []),
    ...holidays.map(({ name }) => name),
    ...(leave.length > 0 ? ['on leave'] : []),
  ];
}

interface MonthViewProps {
  selectedDate: string;
  /** Undefined until the month has loaded. */
  agendas: Map<string, DayAgenda> | undefined;
  onSelectDate: (date: string) => void;
}

export function MonthView({ selectedDate, agendas, onSelectDate }: MonthViewProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const format = useFormat();
  const today = format.today();
  const month = selectedDate.slice(0, 7);

  function buildMarking(date: string): DayMarking {
    const agenda = agendas?.get(date);
    return {
      selected: date === selectedDate,
      // The library's own "today" follows the phone's timezone.
      today: date === today,
      accessibilityLabel: [format.date(date, 'weekday'), ...(agenda ? describeAgenda(agenda) : [])].join(', '),
      dots: AGENDA_KINDS.filter(({ key }) => agenda?.[key].length).map(({ accent }) => ({ color: colors[accent] })),
    };
  }

  function stepMonth(step: -1 | 1) {
    const nextMonth = addMonthsToMonth(month, step);
    onSelectDate(today.startsWith(nextMonth) ? today : `${nextMonth}-01`);
  }

  return (
    <WideCard style={styles.card}>
      <View style={styles.stepper}>
        <Stepper title={formatMonth(month)} unit="month" onStep={stepMonth} />
      </View>
      <View role="radiogroup" aria-label={formatMonth(month)}>
        <Calendar
          key={month}
          current={`${month}-01`}
          firstDay={1}
          hideExtraDays
          theme={CALENDAR_THEME}
          customHeader={WeekdayHeader}
          dayComponent={DayCell}
          markedDates={Object.fromEntries(listMonthDates(month).map((date) => [date, buildMarking(date)]))}
          onDayPress={({ dateString }) => onSelectDate(dateString)}
        />
      </View>
      <Legend />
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
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  dots: { position: 'absolute', bottom: 4, flexDirection: 'row', gap: 2 },
  dot: { width: 5, height: 5, borderRadius: radius.pill },
  selectedDot: { backgroundColor: colors.onPrimary },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
