/* eslint-disable @typescript-eslint/no-require-imports -- An inline require defers a stack until it is opened. */
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';

import { ACCESS, type AccessRule } from '../constants/access';

interface StackDefinition<ParamList extends object> {
  access: AccessRule;
  getComponent: () => ComponentType;
  /** Never set: it carries the type of the stack's routes. */
  params?: NavigatorScreenParams<ParamList>;
}

function defineStack<ParamList extends object>(
  access: AccessRule,
  getComponent: () => ComponentType,
): StackDefinition<ParamList> {
  return { access, getComponent };
}

/** One entry per domain, in alphabetical order. The key is the route: `navigate('Settings', { screen: … })`. */
// prettier-ignore
export const STACKS = {
  Admin: defineStack<import('./AdminStack').AdminStackParamList>(ACCESS.logins, () => require('./AdminStack').AdminStack),
  Attendance: defineStack<import('./AttendanceStack').AttendanceStackParamList>(ACCESS.attendance, () => require('./AttendanceStack').AttendanceStack),
  Bundles: defineStack<import('./BundlesStack').BundlesStackParamList>(ACCESS.bundles, () => require('./BundlesStack').BundlesStack),
  Crm: defineStack<import('./CrmStack').CrmStackParamList>(ACCESS.crm, () => require('./CrmStack').CrmStack),
  Devices: defineStack<import('./DevicesStack').DevicesStackParamList>(ACCESS.devices, () => require('./DevicesStack').DevicesStack),
  Finance: defineStack<import('./FinanceStack').FinanceStackParamList>(ACCESS.finance, () => require('./FinanceStack').FinanceStack),
  Holidays: defineStack<import('./HolidaysStack').HolidaysStackParamList>(ACCESS.everyone, () => require('./HolidaysStack').HolidaysStack),
  Inbox: defineStack<import('./InboxStack').InboxStackParamList>(ACCESS.everyone, () => require('./InboxStack').InboxStack),
  Inventory: defineStack<import('./InventoryStack').InventoryStackParamList>(ACCESS.inventory, () => require('./InventoryStack').InventoryStack),
  Leave: defineStack<import('./LeaveStack').LeaveStackParamList>(ACCESS.leave, () => require('./LeaveStack').LeaveStack),
  Letters: defineStack<import('./LettersStack').LettersStackParamList>(ACCESS.letters, () => require('./LettersStack').LettersStack),
  Meetings: defineStack<import('./MeetingsStack').MeetingsStackParamList>(ACCESS.everyone, () => require('./MeetingsStack').MeetingsStack),
  Payroll: defineStack<import('./PayrollStack').PayrollStackParamList>(ACCESS.payslips, () => require('./PayrollStack').PayrollStack),
  People: defineStack<import('./PeopleStack').PeopleStackParamList>(ACCESS.people, () => require('./PeopleStack').PeopleStack),
  PeopleImport: defineStack<import('./PeopleImportStack').PeopleImportStackParamList>(ACCESS.people, () => require('./PeopleImportStack').PeopleImportStack),
  Projects: defineStack<import('./ProjectsStack').ProjectsStackParamList>(ACCESS.projects, () => require('./ProjectsStack').ProjectsStack),
  Request: defineStack<import('./RequestStack').RequestStackParamList>(ACCESS.requests, () => require('./RequestStack').RequestStack),
  Settings: defineStack<import('./SettingsStack').SettingsStackParamList>(ACCESS.everyone, () => require('./SettingsStack').SettingsStack),
  Timesheets: defineStack<import('./TimesheetsStack').TimesheetsStackParamList>(ACCESS.timesheets, () => require('./TimesheetsStack').TimesheetsStack),
};
