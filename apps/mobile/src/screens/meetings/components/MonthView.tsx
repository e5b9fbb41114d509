import { useFormat } from '../../../hooks';
import { addMonthsToMonth } from '../../../utils/dates';
import { formatCount } from '../../../utils/numbers';
import { AGENDA_KINDS, type DayAgenda } from '../agenda';
import { MonthCalendar, type DayDetails } from './MonthCalendar';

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
  const today = useFormat().today();
  const month = selectedDate.slice(0, 7);

  function describeDay(date: string): DayDetails {
    const agenda = agendas?.get(date);
    return {
      accents: AGENDA_KINDS.filter(({ key }) => agenda?.[key].length).map(({ accent }) => accent),
      notes: agenda ? describeAgenda(agenda) : [],
    };
  }

  function stepMonth(step: -1 | 1) {
    const nextMonth = addMonthsToMonth(month, step);
    onSelectDate(today.startsWith(nextMonth) ? today : `${nextMonth}-01`);
  }

  return (
    <MonthCalendar
      month={month}
      selection={{ from: selectedDate, to: selectedDate }}
      legend={AGENDA_KINDS}
      describeDay={describeDay}
      onPressDate={onSelectDate}
      onStepMonth={stepMonth}
    />
  );
}
