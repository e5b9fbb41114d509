import type { IconName } from '../../components';
import type { Accent } from '../../constants/theme';
import { formatDays } from '../../utils/numbers';

interface LeaveAppearance {
  icon: IconName;
  accent: Accent;
}

const APPEARANCE_BY_TYPE: Record<string, LeaveAppearance> = {
  annual: { icon: 'beach', accent: 'primary' },
  sick: { icon: 'medical-bag', accent: 'cyan' },
  compensatory: { icon: 'clock-check-outline', accent: 'teal' },
  unpaid: { icon: 'calendar-minus-outline', accent: 'slate' },
};

export function getLeaveAppearance(type: string): LeaveAppearance {
  return APPEARANCE_BY_TYPE[type] ?? { icon: 'calendar-star', accent: 'indigo' };
}

/** "Annual leave" for a type named in one Latin word. Any other name, such as "Time off in lieu", stays as it is. */
export function getLeaveTitle(typeName: string): string {
  return /^(?!leave$)[a-z]+$/i.test(typeName) ? `${typeName} leave` : typeName;
}

export function describeBalanceAfter(days: number): string {
  return days < 0 ? `${formatDays(-days)} over the balance` : `${formatDays(days)} left after this`;
}

/** "+2 days", "−1 day" */
export function formatSignedDays(days: number): string {
  return `${days < 0 ? '−' : '+'}${formatDays(Math.abs(days))}`;
}
