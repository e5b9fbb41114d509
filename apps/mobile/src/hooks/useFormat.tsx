import { createContext, use, useMemo, type ReactNode } from 'react';

import { useSessionStore } from '../store/sessionStore';
import {
  formatDate,
  formatDateRange,
  formatInTimezone,
  formatMonth,
  formatRelativeDate,
  getDateInTimezone,
  toTimestamp,
  type DateStyle,
} from '../utils/dates';
import { formatAmount, formatMoney, type MoneyOptions } from '../utils/numbers';
import { useNow } from './useNow';

function createFormat(currency: string, timezone: string, currentDate: string) {
  const getToday = () => getDateInTimezone(Date.now(), timezone);
  const getDate = (timestamp: string | number) => getDateInTimezone(timestamp, timezone);
  const formatTime = (timestamp: string | number) => formatInTimezone(timestamp, timezone, 'HH:mm');
  return {
    currency,
    timezone,
    /** `YYYY-MM-DD` in the organisation's timezone. */
    today: getToday,
    /** `YYYY-MM` in the organisation's timezone. */
    currentMonth: () => getToday().slice(0, 7),
    /** The `YYYY-MM-DD` date of a timestamp. */
    dateOf: getDate,
    toTimestamp: (date: string, time: string) => toTimestamp(date, time, timezone),
    money: (value: number, options?: MoneyOptions) => formatMoney(value, currency, options),
    amount: (value: number, options?: MoneyOptions) => formatAmount(value, currency, options),
    date: (date: string, style?: DateStyle) => formatDate(date, currentDate, style),
    relativeDate: (date: string, style?: DateStyle) => formatRelativeDate(date, currentDate, style),
    dateRange: (from: string, to: string) => formatDateRange(from, to, currentDate),
    month: formatMonth,
    time: formatTime,
    /** "Today, 07:52" or "8 Mar, 07:52" */
    dateTime: (timestamp: string | number) =>
      `${formatRelativeDate(getDate(timestamp), currentDate, 'short')}, ${formatTime(timestamp)}`,
  };
}

export type Format = ReturnType<typeof createFormat>;

const FormatContext = createContext<Format | null>(null);

/** The value changes with the date, so that a mounted or memoised row does not keep yesterday's "Today". */
export function FormatProvider({ children }: { children: ReactNode }) {
  const currency = useSessionStore((state) => state.user?.organisation.currency);
  const timezone = useSessionStore((state) => state.user?.organisation.timezone);
  const now = useNow();
  const currentDate = timezone && getDateInTimezone(now, timezone);
  const format = useMemo(
    () => (currency && timezone && currentDate ? createFormat(currency, timezone, currentDate) : null),
    [currency, timezone, currentDate],
  );
  return <FormatContext value={format}>{children}</FormatContext>;
}

/** Formatters bound to the organisation's currency and timezone: `format.money(12)`, `format.date('2027-03-08')`. */
export function useFormat(): Format {
  const format = use(FormatContext);
  if (!format) {
    throw new Error('useFormat must be called inside FormatProvider while a user is signed in');
  }
  return format;
}
