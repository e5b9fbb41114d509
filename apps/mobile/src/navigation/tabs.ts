/* eslint-disable @typescript-eslint/no-require-imports -- An inline require defers a tab until it is opened. */
import type { ComponentType } from 'react';

import type { IconName } from '../components';
import { ACCESS, type AccessRule } from '../constants/access';

export interface TabDefinition<Params = unknown> {
  title: string;
  icon: IconName;
  access: AccessRule;
  getComponent: () => ComponentType;
  /** Never set: it carries the type of the tab's route params. */
  params?: Params;
}

function defineTab<Params extends object | undefined = undefined>(
  title: string,
  icon: IconName,
  access: AccessRule,
  getComponent: () => ComponentType,
): TabDefinition<Params> {
  return { title, icon, access, getComponent };
}

/** One entry per tab, in the order of the tab bar. The key is the route: `navigate('Tabs', { screen: 'Home' })`. */
// prettier-ignore
export const TABS = {
  Home: defineTab('Home', 'view-grid-outline', ACCESS.everyone, () => require('../screens/home/HomeScreen').HomeScreen),
  Todo: defineTab('To-do', 'checkbox-marked-circle-outline', ACCESS.everyone, () => require('../screens/todos/TodoScreen').TodoScreen),
  Calendar: defineTab<{ date?: string } | undefined>('Calendar', 'calendar-month-outline', ACCESS.everyone, () => require('../screens/meetings/CalendarScreen').CalendarScreen),
  Requests: defineTab<import('../screens/requests/types').RequestsTabParams>('Requests', 'inbox-outline', ACCESS.requests, () => require('../screens/requests/RequestsScreen').RequestsScreen),
};
