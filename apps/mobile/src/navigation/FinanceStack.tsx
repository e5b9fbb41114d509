import { createStackNavigator } from '@react-navigation/stack';

import { AccountEntriesScreen } from '../screens/finance/accounts/AccountEntriesScreen';
import { AccountFormScreen } from '../screens/finance/accounts/AccountFormScreen';
import { AccountsScreen } from '../screens/finance/accounts/AccountsScreen';
import { EntriesScreen, type EntryFilter } from '../screens/finance/entries/EntriesScreen';
import { EntryDetailScreen } from '../screens/finance/entries/EntryDetailScreen';
import { EntryFormScreen } from '../screens/finance/entries/EntryFormScreen';
import type { EntryKind } from '../screens/finance/entries/entryLabels';
import { FinanceScreen } from '../screens/finance/FinanceScreen';
import { ReportsScreen } from '../screens/finance/reports/ReportsScreen';
import { STACK_OPTIONS } from './stackOptions';

export type FinanceStackParamList = {
  FinanceHome: undefined;
  Entries: { kind?: EntryKind; filter?: EntryFilter };
  EntryDetail: { id: string };
  EntryForm: { kind: EntryKind } | { id: string };
  Reports: undefined;
  Accounts: undefined;
  AccountForm: { id: string } | undefined;
  AccountEntries: { id: string; from?: string; to?: string };
};

const Stack = createStackNavigator<FinanceStackParamList>();

export function FinanceStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="FinanceHome" component={FinanceScreen} />
      <Stack.Screen name="Entries" component={EntriesScreen} />
      <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
      <Stack.Screen name="EntryForm" component={EntryFormScreen} />
      <Stack.Screen name="Reports" component={ReportsScreen} />
      <Stack.Screen name="Accounts" component={AccountsScreen} />
      <Stack.Screen name="AccountForm" component={AccountFormScreen} />
      <Stack.Screen name="AccountEntries" component={AccountEntriesScreen} />
    </Stack.Navigator>
  );
}
