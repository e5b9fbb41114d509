import { useMemo } from 'react';

import { useCurrentUser } from '../store/sessionStore';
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

function createFormat(currency: string, timezone: string) {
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
    date: (date: string, style?: DateStyle) => formatDate(date, getToday(), style),
    relativeDate: (date: string, style?: DateStyle) => formatRelativeDate(date, getToday(), style),
    dateRange: (from: string, to: string) => formatDateRange(from, to, getToday()),
    month: formatMonth,
    time: formatTime,
    /** "Today, 07:52" or "8 Mar, 07:52" */
    dateTime: (timestamp: string | number) =>
      `${formatRelativeDate(getDate(timestamp), getToday(), 'short')}, ${formatTime(timestamp)}`,
  };
}

export type Format = ReturnType<typeof createFormat>;

/** Formatters bound to the organisation's currency and timezone: `format.money(12)`, `format.date('2027-03-08')`. */
export function useFormat(): Format {
  const { currency, timezone } = useCurrentUser().organisation;
  return useMemo(() => createFormat(currency, timezone), [currency, timezone]);
}
