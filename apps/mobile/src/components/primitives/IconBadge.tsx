import { View } from 'react-native';

import type { Accent } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  accent?: Accent;
  size?: number;
}

/** An icon in a square tinted with its accent. */
export function IconBadge({ icon, accent = 'primary', size = 44 }: IconBadgeProps) {
  const { getTint, isDark } = useTheme();
  const backgroundColor = getTint(accent, isDark ? 0.16 : 0.1);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.28,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={size / 2} color={accent} />
    </View>
  );
}
