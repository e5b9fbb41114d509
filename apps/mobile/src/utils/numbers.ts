import { NO_BREAK_SPACE } from './text';

const LOCALE = 'en-GB';

// Constructing a formatter is slow on Hermes, and lists format a figure per row.
const formatters = new Map<string, Intl.NumberFormat>();

function getFormatter(options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = JSON.stringify(options);
  const formatter = formatters.get(key) ?? new Intl.NumberFormat(LOCALE, options);
  formatters.set(key, formatter);
  return formatter;
}

/** The number of decimals in `currency`'s minor unit: 2 for AED, 3 for KWD. */
function getCurrencyDecimals(currency: string): number {
  return getFormatter({ style: 'currency', currency }).resolvedOptions().maximumFractionDigits ?? 2;
}

/** Rounds half up to `currency`'s minor unit, as the server does. */
export function roundMoney(value: number, currency: string): number {
  const scale = 10 ** getCurrencyDecimals(currency);
  // toPrecision drops the binary error that makes 1.005 × 100 come out below 100.5.
  return Math.round(Number((value * scale).toPrecision(15))) / scale;
}

/** Previews the server's rounding of a tax or an overhead: `percentage` of `amount`. */
export function calculatePercentage(amount: number, percentage: number, currency: string): number {
  return roundMoney((amount * percentage) / 100, currency);
}

/** "1,250.5" */
export function formatNumber(value: number, maximumFractionDigits = 2): string {
  return getFormatter({ maximumFractionDigits }).format(value);
}

export interface MoneyOptions {
  /** Rounds to whole units, for summaries. */
  isRounded?: boolean;
}

/** "412,860.00", for a column under a heading that names the currency. */
export function formatAmount(value: number, currency: string, { isRounded }: MoneyOptions = {}): string {
  const decimals = isRounded ? 0 : getCurrencyDecimals(currency);
  return getFormatter({ minimumFractionDigits: decimals, maximumFractionDigits: decimals }).format(value || 0);
}

/** "AED 412,860.00" */
export function formatMoney(value: number, currency: string, options?: MoneyOptions): string {
  return `${currency}${NO_BREAK_SPACE}${formatAmount(value, currency, options)}`;
}

/** "1 request", "3 requests" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count, 3)} ${count === 1 ? singular : plural}`;
}

/** "1 day", "2.5 days" */
export function formatDays(days: number): string {
  return formatCount(days, 'day');
}

/** "7.5 h" */
export function formatHours(hours: number): string {
  return `${formatNumber(hours)} h`;
}

/** "3 h 18 min", "45 min", "8 h" */
export function formatDuration(totalMinutes: number): string {
  const wholeMinutes = Math.max(0, Math.floor(totalMinutes));
  const hours = Math.floor(wholeMinutes / 60);
  const minutes = wholeMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Replaces Arabic-Indic digits and separators, which an Arabic keypad types, with ASCII ones. */
function toAsciiDigits(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066B/g, '.')
    .replace(/[\s\u066C]/g, '');
}

/**
 * Reads "7.5", "7,5", "1,250.50" and "1.250,50". Returns null for anything else, and for "1,250",
 * which is 1250 to some users and 1.25 to others.
 */
export function parseDecimal(text: string): number | null {
  const digits = toAsciiDigits(text);
  if (/^-?[1-9]\d{0,2},\d{3}$/.test(digits)) {
    return null;
  }
  if (/^-?(\d+[.,]?\d*|[.,]\d+)$/.test(digits)) {
    return Number(digits.replace(',', '.'));
  }
  if (/^-?\d{1,3}(,\d{3})+(\.\d*)?$/.test(digits)) {
    return Number(digits.replaceAll(',', ''));
  }
  if (/^-?\d{1,3}(\.\d{3})+,\d*$/.test(digits)) {
    return Number(digits.replaceAll('.', '').replace(',', '.'));
  }
  return null;
}

/**
 * Writes an input's `text` with at least `currency`'s decimals: "17.5" becomes "17.50". It neither rounds nor groups
 * digits, so `parseDecimal` reads the same number back. Unreadable text is returned as it is.
 */
export function formatAmountInput(text: string, currency: string): string {
  const value = parseDecimal(text);
  const minimumFractionDigits = getCurrencyDecimals(currency);
  const formatter = getFormatter({ minimumFractionDigits, maximumFractionDigits: 10, useGrouping: false });
  return value === null ? text : formatter.format(value);
}

/** Like `parseDecimal`, and also reads "7:30" as 7.5. */
export function parseHours(text: string): number | null {
  const match = /^(\d{1,2}):([0-5]\d)$/.exec(toAsciiDigits(text));
  return match ? Math.round((Number(match[1]) + Number(match[2]) / 60) * 100) / 100 : parseDecimal(text);
}
