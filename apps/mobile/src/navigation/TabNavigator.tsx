import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { isAllowed } from '../constants/access';
import { useCurrentUser } from '../store/sessionStore';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const user = useCurrentUser();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.entries(TABS)
        .filter(([, tab]) => isAllowed(user, tab.access))
        .map(([name, tab]) => (
          <Tab.Screen key={name} name={name} getComponent={tab.getComponent} />
        ))}
    </Tab.Navigator>
  );
}
