import type { AuditEntry } from '@crewfold/api-client';
import { isValid, parseISO } from 'date-fns';

import type { IconName } from '../../components';
import { formatRoles, type ModuleKey, type Role } from '../../constants/access';
import type { Accent } from '../../constants/theme';
import type { Format } from '../../hooks';
import { formatNumber } from '../../utils/numbers';
import { capitaliseText } from '../../utils/text';
import { formatWeekdays } from '../../utils/weekdays';
import { MODULE_DETAILS } from './moduleDetails';

export const AUDIT_CATEGORIES: Record<AuditEntry['category'], { label: string; icon: IconName; accent: Accent }> = {
  people: { label: 'People', icon: 'account-outline', accent: 'primary' },
  pay: { label: 'Pay', icon: 'cash', accent: 'error' },
  access: { label: 'Logins', icon: 'key-outline', accent: 'indigo' },
  attendance: { label: 'Attendance', icon: 'calendar-clock', accent: 'warning' },
  face: { label: 'Faces', icon: 'face-recognition', accent: 'cyan' },
  leave: { label: 'Leave', icon: 'beach', accent: 'teal' },
  requests: { label: 'Requests', icon: 'inbox-outline', accent: 'orange' },
  posting: { label: 'Postings', icon: 'bank-outline', accent: 'success' },
  stock: { label: 'Stock', icon: 'package-variant-closed', accent: 'blue' },
  organisation: { label: 'Settings', icon: 'domain', accent: 'slate' },
};

/** Fields whose name does not read well when it is split into words. */
const FIELD_LABELS: Record<string, string> = {
  iban: 'IBAN',
  isActive: 'Can sign in',
  radiusM: 'Radius in metres',
  recruitStage: 'Stage',
};
const ENUM_FIELDS = ['status', 'recruitStage', 'exitReason', 'stage', 'kind', 'type'];
const MONEY_FIELDS = ['monthlyBasic', 'monthlyAllowances', 'openingGratuity', 'amount'];
const MAX_DECIMALS = 6;

/** "exitReason" and "exit_reason" both give "Exit reason". */
function toSentenceCase(identifier: string): string {
  const words = identifier.replace(/_|(?<=[a-z])(?=[A-Z])/g, ' ').toLowerCase();
  return capitaliseText(words);
}

function formatList(field: string, values: unknown[], format: Format): string {
  switch (field) {
    case 'roles':
      return formatRoles(values as Role[]);
    case 'workingDays':
      return formatWeekdays(values as number[]);
    case 'enabledModules':
      return (values as ModuleKey[]).map((moduleKey) => MODULE_DETAILS[moduleKey].label).join(', ');
    default:
      return values.map((value) => formatValue(field, value, format)).join('; ');
  }
}

function formatText(field: string, text: string, format: Format): string {
  if (ENUM_FIELDS.includes(field)) {
    return toSentenceCase(text);
  }
  // A user's own text can look like a date without being one.
  if (!/^\d{4}-\d{2}(-\d{2}(T[\d:.]+(Z|[+-]\d{2}:\d{2}))?)?$/.test(text) || !isValid(parseISO(text))) {
    return text;
  }
  if (text.includes('T')) {
    return format.dateTime(text);
  }
  if (text.length === 'YYYY-MM-DD'.length) {
    return format.date(text);
  }
  return /month$/i.test(field) ? format.month(text) : text;
}

function formatValue(field: string, value: unknown, format: Format): string {
  if (Array.isArray(value)) {
    return formatList(field, value, format);
  }
  switch (typeof value) {
    case 'boolean':
      return value ? 'Yes' : 'No';
    case 'number':
      return MONEY_FIELDS.includes(field) ? format.money(value) : formatNumber(value, MAX_DECIMALS);
    case 'string':
      return formatText(field, value, format);
    default:
      return Object.entries(value ?? {})
        .map(([name, part]) => `${toSentenceCase(name)}: ${formatValue(name, part, format)}`)
        .join(', ');
  }
}

/** Returns a line for each field of `entry`: "Projects → MEP", or the one value of a field that did not change. */
export function describeChanges({ before, after }: AuditEntry, format: Format): { label: string; value: string }[] {
  return Object.keys({ ...before, ...after }).map((field) => {
    const texts = [before, after]
      .filter((snapshot) => snapshot && field in snapshot)
      .map((snapshot) => formatValue(field, snapshot?.[field], format) || 'None');
    return { label: FIELD_LABELS[field] ?? toSentenceCase(field), value: [...new Set(texts)].join(' → ') };
  });
}
