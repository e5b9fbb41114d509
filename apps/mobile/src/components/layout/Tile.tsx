import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing, type Accent } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createStyles, useTheme } from '../../hooks/useTheme';
import type { IconName } from '../primitives/Icon';
import { IconBadge } from '../primitives/IconBadge';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface TileProps {
  title: string;
  caption: string;
  icon: IconName;
  accent: Accent;
  onPress: () => void;
}

export function Tile({ title, caption, icon, accent, onPress }: TileProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      label={`${title}, ${caption}`}
      onPress={() => onPress()}
      style={[styles.tile, isLargeText && styles.wideTile]}
    >
      <View style={[styles.strip, { backgroundColor: colors[accent] }]} />
      <IconBadge icon={icon} accent={accent} />
      <View style={styles.text}>
        <Text variant="title">{title}</Text>
        <Text variant="caption">{caption}</Text>
      </View>
    </Touchable>
  );
}

/** Two columns, or one when the system text size is large. */
export function TileGrid({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const width = useIsLargeText() ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => child && <View style={[styles.cell, { width }]}>{child}</View>)}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
  tile: {
    flexGrow: 1,
    padding: 14,
    gap: 10,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  wideTile: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  strip: { position: 'absolute', top: 0, start: 0, end: 0, height: 3 },
  text: { flexShrink: 1, gap: 1 },
}));
