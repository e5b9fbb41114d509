import { createContext, use } from 'react';
import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyles } from '../../hooks/useTheme';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

/** A sentence about queued writes, such as "1 check-in is waiting to sync.", or null when there are none. */
export const PendingSummaryContext = createContext<string | null>(null);

export function OfflineBanner() {
  const styles = useStyles();
  const pendingSummary = use(PendingSummaryContext);
  if (useIsOnline()) {
    return null;
  }
  return (
    <View aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} color="onBanner" />
      <Text variant="label" color="onBanner" maxFontSizeMultiplier={1.4} style={styles.text}>
        {pendingSummary ? `You're offline. ${pendingSummary}` : "You're offline."}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.banner,
  },
  text: { flex: 1 },
}));
