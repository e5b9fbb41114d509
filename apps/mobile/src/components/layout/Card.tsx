import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { createStyles } from '../../hooks/useTheme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A padded surface that spaces its children. */
export function Card({ children, style }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.surface, styles.padded, style]}>{children}</View>;
}

/** A card that covers the gutters of a narrow screen, where a row of seven touch targets needs the full width. */
export function WideCard({ children, style }: CardProps) {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  return <Card style={[style, isNarrowScreen && styles.fullWidth]}>{children}</Card>;
}

/** A surface of rows with dividers between them. It renders nothing without children. */
export function RowGroup({ children, style }: CardProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) {
    return null;
  }
  return (
    <View style={[styles.surface, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider({ isInset }: { isInset?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const useStyles = createStyles(({ colors }) => ({
  surface: { borderRadius: radius.card, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  padded: { padding: spacing.lg, gap: spacing.lg },
  fullWidth: { marginHorizontal: -spacing.gutter, borderRadius: 0 },
  divider: { height: 1, backgroundColor: colors.border, opacity: 0.7 },
  inset: { marginHorizontal: spacing.lg },
}));
