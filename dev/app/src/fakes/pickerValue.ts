import type { DateTimePickerProps } from '@crewfold/mobile/src/services/types';
import { format, isValid, parse } from 'date-fns';

type PickerMode = DateTimePickerProps['mode'];

/** The value formats of the HTML date, time and datetime-local inputs. */
const FORMAT_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm', datetime: "yyyy-MM-dd'T'HH:mm" };

export function formatPickerValue(date: Date, mode: PickerMode = 'date'): string {
  return format(date, FORMAT_BY_MODE[mode]);
}

export function parsePickerValue(value: string, referenceDate: Date, mode: PickerMode = 'date'): Date | null {
  const date = parse(value, FORMAT_BY_MODE[mode], referenceDate);
  return isValid(date) ? date : null;
}

export function getPickerLabel(mode: PickerMode = 'date'): string {
  return mode === 'time' ? 'Picker time' : 'Picker date';
}
