import { Stepper } from '../../../components';
import { useFormat } from '../../../hooks';
import { addDaysToDate, getWeekRange } from '../../../utils/dates';

export function WeekStepper({ date, onChange }: { date: string; onChange: (date: string) => void }) {
  const format = useFormat();
  const { from, to } = getWeekRange(date);
  return (
    <Stepper
      title={format.dateRange(from, to)}
      unit="week"
      onStep={(step) => onChange(addDaysToDate(date, 7 * step))}
    />
  );
}
