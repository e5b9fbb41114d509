import { createStackNavigator } from '@react-navigation/stack';

import { MeetingDetailScreen } from '../screens/meetings/MeetingDetailScreen';
import { EditMeetingScreen, NewMeetingScreen } from '../screens/meetings/MeetingFormScreen';
import { STACK_OPTIONS } from './stackOptions';

export type MeetingsStackParamList = {
  MeetingDetail: { id: string };
  NewMeeting: { date: string };
  EditMeeting: { id: string };
};

const Stack = createStackNavigator<MeetingsStackParamList>();

export function MeetingsStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="MeetingDetail" component={MeetingDetailScreen} />
      <Stack.Screen name="NewMeeting" component={NewMeetingScreen} />
      <Stack.Screen name="EditMeeting" component={EditMeetingScreen} />
    </Stack.Navigator>
  );
}
