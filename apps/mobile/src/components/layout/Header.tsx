import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';

/** The header is pinned and shares its line with buttons, so its text grows less than the content's. */
const MAX_FONT_SCALE = 1.3;

interface HeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** `tab` has a large title and no back button. */
  variant?: 'stack' | 'tab' | 'onGradient';
}

export function Header({ title, subtitle, actions, variant = 'stack' }: HeaderProps) {
  const navigation = useNavigation();
  const color = variant === 'onGradient' ? 'onGradient' : undefined;
  return (
    <View style={styles.header}>
      {variant !== 'tab' && (
        <IconButton icon="arrow-left" label="Back" variant={color ?? 'outline'} onPress={() => navigation.goBack()} />
      )}
      <View style={styles.titles}>
        <Text
          variant={variant === 'tab' ? 'display' : 'header'}
          color={color}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={color} numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
