import { createStackNavigator } from '@react-navigation/stack';

import { CrmScreen } from '../screens/crm/CrmScreen';
import { LeadDetailScreen } from '../screens/crm/LeadDetailScreen';
import { LeadFormScreen } from '../screens/crm/LeadFormScreen';
import { OpportunityDetailScreen } from '../screens/crm/OpportunityDetailScreen';
import { OpportunityFormScreen } from '../screens/crm/OpportunityFormScreen';
import { STACK_OPTIONS } from './stackOptions';

export type CrmStackParamList = {
  CrmHome: undefined;
  LeadDetail: { id: string };
  LeadForm: { id: string } | undefined;
  OpportunityDetail: { id: string };
  OpportunityForm: { id: string };
};

const Stack = createStackNavigator<CrmStackParamList>();

export function CrmStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="CrmHome" component={CrmScreen} />
      <Stack.Screen name="LeadDetail" component={LeadDetailScreen} />
      <Stack.Screen name="LeadForm" component={LeadFormScreen} />
      <Stack.Screen name="OpportunityDetail" component={OpportunityDetailScreen} />
      <Stack.Screen name="OpportunityForm" component={OpportunityFormScreen} />
    </Stack.Navigator>
  );
}
