import { format, parseISO } from 'date-fns';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { radius, type Accent } from '../../../constants/theme';
import { useTheme } from '../../../hooks';

/** The month above the day, the size of a row's icon. The row states the date for screen readers. */
export function DateBadge({ date, accent }: { date: string; accent: Accent }) {
  const { getTint } = useTheme();
  const day = parseISO(date);
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: getTint(accent) }]}>
      <Text variant="overline" color={accent} allowFontScaling={false}>
        {format(day, 'MMM')}
      </Text>
      <Text variant="section" color={accent} allowFontScaling={false}>
        {format(day, 'd')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
});
