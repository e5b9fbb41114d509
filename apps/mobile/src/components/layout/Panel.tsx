import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Accent } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Text } from '../primitives/Text';

interface PanelProps {
  title?: string;
  /** The computed figure, shown in the accent opposite the title. */
  value?: string;
  caption?: string;
  accent?: Accent;
  children?: ReactNode;
}

/** A tinted surface for values that a form computes. */
export function Panel({ title, value, caption, accent = 'primary', children }: PanelProps) {
  const { colors, getTint } = useTheme();
  const backgroundColor = accent === 'primary' ? colors.primaryTint : getTint(accent);
  return (
    <View aria-live="polite" style={[styles.panel, { backgroundColor, borderColor: getTint(accent, 0.22) }]}>
      {title || value ? (
        <View style={styles.heading}>
          <Text variant="title" style={styles.text}>
            {title}
          </Text>
          <Text variant="title" color={accent} style={styles.text}>
            {value}
          </Text>
        </View>
      ) : null}
      {children}
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.lg, gap: 10, borderRadius: radius.card, borderWidth: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  text: { flexShrink: 1 },
});
