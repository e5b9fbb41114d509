import { View } from 'react-native';

import type { Accent } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Text } from './Text';

const AVATAR_ACCENTS: readonly Accent[] = ['primary', 'cyan', 'indigo', 'success', 'orange', 'pink', 'blue', 'teal'];

function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  return (letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : letters.join('')).toUpperCase();
}

function getAccent(name: string): Accent {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_ACCENTS[checksum % AVATAR_ACCENTS.length] ?? 'primary';
}

interface AvatarProps {
  name: string;
  size?: number;
  /** Defaults to a colour that is always the same for `name`. */
  accent?: Accent;
}

export function Avatar({ name, size = 44, accent = getAccent(name) }: AvatarProps) {
  const { getTint, isDark } = useTheme();
  const backgroundColor = getTint(accent, isDark ? 0.16 : 0.09);
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text
        variant="title"
        color={accent}
        allowFontScaling={false}
        style={{ fontSize: size * 0.34, lineHeight: size * 0.46 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
