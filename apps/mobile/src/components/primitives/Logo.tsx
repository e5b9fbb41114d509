import { LinearGradient } from 'expo-linear-gradient';

import { gradients } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Text } from './Text';

export function Logo() {
  const styles = useStyles();
  return (
    <LinearGradient aria-hidden colors={gradients.logo} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.logo}>
      <Text variant="display" color="onGradient" allowFontScaling={false} style={styles.letter}>
        C
      </Text>
    </LinearGradient>
  );
}

const useStyles = createStyles(({ colors }) => ({
  logo: {
    width: 68,
    height: 68,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: `0 10px 22px ${colors.glow}`,
  },
  letter: { fontSize: 32, lineHeight: 40 },
}));
