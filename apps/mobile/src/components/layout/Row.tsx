import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Accent, type ColorName } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { Avatar } from '../primitives/Avatar';
import { Icon, type IconName } from '../primitives/Icon';
import { IconBadge } from '../primitives/IconBadge';
import { StatusPill, type StatusPillProps } from '../primitives/StatusPill';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

export interface RowProps {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorName;
  /** The start of the row is one of `icon` (with `accent`), `avatarName` and `leading`. Large text hides the first two. */
  icon?: IconName;
  accent?: Accent;
  avatarName?: string;
  leading?: ReactNode;
  /** A figure at the end, such as an amount. */
  value?: string;
  status?: StatusPillProps | null;
  /** Replaces the chevron. It must not be a control: pass a control as `action`. */
  trailing?: ReactNode;
  /** A control at the end, outside the row's own touch target. */
  action?: ReactNode;
  onPress?: () => void;
  /** Drops the padding, for a row inside a `Card`. */
  isFlush?: boolean;
}

export function Row(props: RowProps) {
  const { title, subtitle, icon, avatarName, value, status, trailing, action, onPress, isFlush } = props;
  const hasChevron = onPress && !value && !status && !action && trailing === undefined;
  const style = [styles.content, !isFlush && styles.padded];
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const hasLeading = Boolean(icon || avatarName || props.leading);
  // Figures at the end would otherwise leave the title only a word a line.
  const isStacked = isLargeText || (isNarrowScreen && hasLeading && Boolean(status));
  const figures = Boolean(value || status) && (
    <View style={isStacked ? styles.stackedFigures : styles.figures}>
      {value ? (
        <Text variant="title" isTabular>
          {value}
        </Text>
      ) : null}
      {status && <StatusPill {...status} />}
    </View>
  );
  const content = (
    <>
      {props.leading}
      {icon && !isLargeText && <IconBadge icon={icon} accent={props.accent} />}
      {avatarName !== undefined && !isLargeText && <Avatar name={avatarName} />}
      <View style={styles.text}>
        <Text variant="title" color={props.titleColor} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {isStacked && figures}
      </View>
      {!isStacked && figures}
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          label={[title, subtitle, value, status?.label].filter(Boolean).join(', ')}
          onPress={() => onPress()}
          style={style}
        >
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {action ? <View style={!isFlush && styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  padded: { minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  text: { flex: 1, gap: 1 },
  figures: { maxWidth: '48%', alignItems: 'flex-end', gap: spacing.xs },
  stackedFigures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginTop: spacing.xs,
    columnGap: spacing.sm,
  },
  action: { paddingEnd: spacing.sm },
});
