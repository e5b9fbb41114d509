import type { Home, Me } from '@crewfold/api-client';

import type { IconName } from '../components';
import type { Format } from '../hooks';
import type { RootNavigation } from '../navigation/types';
import type { AttendanceState } from '../screens/attendance/attendanceState';
import { formatMonthName } from '../utils/dates';
import { formatCount, formatDays, formatDuration, formatHours } from '../utils/numbers';
import { ACCESS, isAllowed, type AccessRule } from './access';
import { BUNDLES, type BundleKey } from './bundles';
import type { Accent } from './theme';

export interface ModuleTile {
  title: string;
  icon: IconName;
  accent: Accent;
  access: AccessRule;
  /** The caption while `getCaption` has no figure to show. */
  description: string;
  getCaption?: (home: Home, format: Format, attendance: AttendanceState | null) => string | null;
  open: (navigation: RootNavigation) => void;
}

function createBundleTile(bundle: BundleKey, describeFigure: (figure: number, format: Format) => string): ModuleTile {
  return {
    ...BUNDLES[bundle],
    access: { ...ACCESS.bundles, modules: [bundle] },
    getCaption: ({ figures }, format) => {
      const figure = figures[`${bundle}Figure`];
      return figure ? describeFigure(figure, format) : null;
    },
    open: (navigation) => navigation.navigate('Bundles', { screen: 'BundleHub', params: { bundle } }),
  };
}

/** Home's tiles, most used first: the daily clock, then each role's own work, then the monthly modules. */
export const MODULE_TILES: readonly ModuleTile[] = [
  {
    title: 'Attendance',
    icon: 'calendar-clock',
    accent: 'warning',
    access: ACCESS.attendance,
    description: 'Sites and history',
    getCaption: (_home, _format, attendance) => {
      const weekMinutes = attendance?.week.reduce((sum, day) => sum + day.minutes, 0);
      return weekMinutes ? `${formatDuration(weekMinutes)} this week` : null;
    },
    open: (navigation) => navigation.navigate('Attendance', { screen: 'AttendanceHome' }),
  },
  {
    title: 'Timesheet',
    icon: 'timer-outline',
    accent: 'blue',
    access: ACCESS.timesheets,
    description: 'Log your hours',
    getCaption: ({ figures }) => (figures.weekLoggedHours ? `${formatHours(figures.weekLoggedHours)} this week` : null),
    open: (navigation) => navigation.navigate('Timesheets', { screen: 'TimesheetHome' }),
  },
  {
    title: 'Team',
    icon: 'account-clock-outline',
    accent: 'cyan',
    access: ACCESS.teamAttendance,
    description: 'Who is in today',
    getCaption: ({ figures }) => (figures.teamSize ? `${figures.teamCheckedInCount} present today` : null),
    open: (navigation) => navigation.navigate('Attendance', { screen: 'Team' }),
  },
  {
    title: 'People',
    icon: 'account-group-outline',
    accent: 'primary',
    access: ACCESS.people,
    description: 'Employees and hiring',
    getCaption: ({ figures: { activeEmployeeCount } }) =>
      activeEmployeeCount === null ? null : formatCount(activeEmployeeCount, 'employee'),
    open: (navigation) => navigation.navigate('People', { screen: 'PeopleHome' }),
  },
  {
    title: 'CRM',
    icon: 'handshake-outline',
    accent: 'primary',
    access: ACCESS.crm,
    description: 'Leads and pipeline',
    getCaption: ({ figures }) =>
      figures.openOpportunityCount ? formatCount(figures.openOpportunityCount, 'open deal') : null,
    open: (navigation) => navigation.navigate('Crm', { screen: 'CrmHome' }),
  },
  {
    title: 'Finance',
    icon: 'finance',
    accent: 'teal',
    access: ACCESS.finance,
    description: 'Books and reports',
    getCaption: ({ figures }) =>
      figures.draftEntryCount ? `${formatCount(figures.draftEntryCount, 'draft')} to post` : null,
    open: (navigation) => navigation.navigate('Finance', { screen: 'FinanceHome' }),
  },
  createBundleTile('factory', (count) => formatCount(count, 'open work order')),
  createBundleTile('retail', (sales, format) => `${format.money(sales, { isRounded: true })} today`),
  createBundleTile('hospitality', (count) => `${formatCount(count, 'room')} occupied`),
  createBundleTile('education', (count) => formatCount(count, 'student')),
  createBundleTile('construction', (count) => formatCount(count, 'open snag')),
  {
    title: 'Inventory',
    icon: 'package-variant-closed',
    accent: 'orange',
    access: ACCESS.inventory,
    description: 'Items and stock levels',
    getCaption: ({ figures }) => (figures.lowStockCount ? `${formatCount(figures.lowStockCount, 'item')} low` : null),
    open: (navigation) => navigation.navigate('Inventory', { screen: 'InventoryHome' }),
  },
  {
    title: 'Devices',
    icon: 'access-point',
    accent: 'teal',
    access: ACCESS.devices,
    description: 'Sensors and machines',
    getCaption: ({ figures }) => (figures.deviceCount ? formatCount(figures.deviceCount, 'device') : null),
    open: (navigation) => navigation.navigate('Devices', { screen: 'DeviceList' }),
  },
  {
    title: 'Projects',
    icon: 'clipboard-list-outline',
    accent: 'indigo',
    access: ACCESS.projects,
    description: 'Tasks and hours',
    getCaption: ({ figures: { ownOpenTaskCount, activeProjectCount } }) => {
      if (ownOpenTaskCount) {
        return formatCount(ownOpenTaskCount, 'open task');
      }
      return activeProjectCount ? formatCount(activeProjectCount, 'active project') : null;
    },
    open: (navigation) => navigation.navigate('Projects', { screen: 'ProjectsHome' }),
  },
  {
    title: 'Payroll',
    icon: 'bank-transfer',
    accent: 'orange',
    access: ACCESS.payroll,
    description: 'Run month end',
    getCaption: ({ figures: { draftPayrollMonth, postedPayrollMonth } }) => {
      const month = draftPayrollMonth ?? postedPayrollMonth;
      return month && `${formatMonthName(month)} ${draftPayrollMonth ? 'is a draft' : 'is posted'}`;
    },
    open: (navigation) => navigation.navigate('Payroll', { screen: 'RunList' }),
  },
  {
    title: 'Leave',
    icon: 'beach',
    accent: 'primary',
    access: ACCESS.leave,
    description: 'Balances and holidays',
    getCaption: ({ figures: { annualLeaveDays } }) => (annualLeaveDays ? `${formatDays(annualLeaveDays)} left` : null),
    open: (navigation) => navigation.navigate('Leave', { screen: 'LeaveHome' }),
  },
  {
    title: 'Payslips',
    icon: 'cash-multiple',
    accent: 'success',
    access: ACCESS.payslips,
    description: 'Pay and gratuity',
    getCaption: ({ figures }, format) => figures.latestPayslipMonth && format.month(figures.latestPayslipMonth),
    open: (navigation) => navigation.navigate('Payroll', { screen: 'PayslipList' }),
  },
  {
    title: 'Letters',
    icon: 'file-certificate-outline',
    accent: 'pink',
    access: ACCESS.letters,
    description: 'Your certificates',
    getCaption: ({ figures }) => (figures.letterCount ? formatCount(figures.letterCount, 'letter') : null),
    open: (navigation) => navigation.navigate('Letters', { screen: 'LetterList' }),
  },
];

/** Rarely opened, so Home lists them as rows under the tiles. */
export const SETUP_TILES: readonly ModuleTile[] = [
  {
    title: 'Sites',
    icon: 'map-marker-radius-outline',
    accent: 'teal',
    access: ACCESS.geofences,
    description: 'Where people check in',
    open: (navigation) => navigation.navigate('Attendance', { screen: 'Sites' }),
  },
  {
    title: 'Holidays',
    icon: 'party-popper',
    accent: 'pink',
    access: ACCESS.editHolidays,
    description: 'Days off for everyone',
    open: (navigation) => navigation.navigate('Holidays'),
  },
  {
    title: 'Admin',
    icon: 'shield-account-outline',
    accent: 'indigo',
    access: ACCESS.admin,
    description: 'Modules and logins',
    getCaption: ({ figures: { loginCount } }) => (loginCount === null ? null : formatCount(loginCount, 'login')),
    open: (navigation) => navigation.navigate('Admin', { screen: 'AdminHome' }),
  },
  {
    title: 'Settings',
    icon: 'cog-outline',
    accent: 'slate',
    access: ACCESS.everyone,
    description: 'Profile and password',
    open: (navigation) => navigation.navigate('Settings', { screen: 'SettingsHome' }),
  },
];

export function getVisibleTiles(tiles: readonly ModuleTile[], user: Me): ModuleTile[] {
  return tiles.filter((tile) => isAllowed(user, tile.access));
}
