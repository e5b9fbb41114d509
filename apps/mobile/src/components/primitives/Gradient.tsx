import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import { gradients } from '../../constants/theme';

const START = { x: 0, y: 0.3 };
const END = { x: 1, y: 0.7 };

/** The brand gradient. Text on it uses the `onGradient` colour. */
export function Gradient(props: ViewProps) {
  return <LinearGradient colors={gradients.brand} start={START} end={END} {...props} />;
}
