import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Avatar, Text, Touchable } from '../../components';
import { spacing } from '../../constants/theme';
import { useFormat, useNow } from '../../hooks';
import { useCurrentUser } from '../../store/sessionStore';
import { InboxButton } from '../inbox/InboxButton';

function getSalutation(time: string): string {
  if (time < '12:00') {
    return 'Morning';
  }
  return time < '17:00' ? 'Afternoon' : 'Evening';
}

export function Greeting() {
  const navigation = useNavigation();
  const { name } = useCurrentUser();
  const format = useFormat();
  const now = useNow();
  const [firstName] = name.split(' ');
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="overline" color="primary">
          {format.date(format.dateOf(now), 'weekday')}
        </Text>
        <Text variant="display" role="heading" numberOfLines={2}>
          {getSalutation(format.time(now))},{' '}
          <Text variant="display" color="primary">
            {firstName}
          </Text>
        </Text>
      </View>
      <InboxButton />
      <Touchable label="Your profile" onPress={() => navigation.navigate('Settings', { screen: 'SettingsHome' })}>
        <Avatar name={name} accent="primary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  titles: { flex: 1 },
});
