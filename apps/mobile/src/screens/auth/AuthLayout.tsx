import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Logo, Screen, Text } from '../../components';
import { spacing } from '../../constants/theme';

/** Keeps the button under a focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 100;

export function AuthLayout({ children }: { children: ReactNode }) {
  return (
    <Screen keyboardClearance={KEYBOARD_CLEARANCE}>
      <View style={styles.topSpace} />
      <View style={styles.brand}>
        <Logo />
        <Text variant="display" role="heading" style={styles.name}>
          Crewfold
        </Text>
        <Text color="textSecondary" isCentered>
          Your whole workday, one sign-in
        </Text>
      </View>
      {children}
      <View style={styles.bottomSpace} />
    </Screen>
  );
}

export function AuthCard({ title, message, children }: { title: string; message: string; children: ReactNode }) {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="section" role="heading">
          {title}
        </Text>
        <Text variant="caption">{message}</Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  topSpace: { flexGrow: 1, maxHeight: 72 },
  bottomSpace: { flexGrow: 3 },
  brand: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.md },
  name: { marginTop: spacing.md },
  card: { width: '100%', maxWidth: 440, alignSelf: 'center', padding: 20 },
  heading: { gap: 2 },
});
