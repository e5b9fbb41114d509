import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Text } from '../primitives/Text';

const MAX_FONT_SCALE = 1.3;
const PLACEHOLDER = '–';

export interface HeroFigure {
  label: string;
  /** Undefined while it loads. */
  value: string | undefined;
}

export interface HeroProps extends HeroFigure {
  /** Up to three smaller figures under the main one. */
  figures?: readonly HeroFigure[];
}

/** The figures on the gradient. `Screen` renders it from its `hero` prop. */
export function Hero({ label, value, figures = [] }: HeroProps) {
  return (
    <View style={styles.hero}>
      <View accessible>
        <Text variant="caption" color="onGradient" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </Text>
        <Text variant="display" color="onGradient" numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
          {value ?? PLACEHOLDER}
        </Text>
      </View>
      {figures.length > 0 && (
        <View style={styles.figures}>
          {figures.map((figure) => (
            <View key={figure.label} accessible style={styles.figure}>
              <Text variant="caption" color="onGradient" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {figure.label}
              </Text>
              <Text variant="section" color="onGradient" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {figure.value ?? PLACEHOLDER}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: 22 },
  value: { fontSize: 30, lineHeight: 40 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
  figure: { flexGrow: 1 },
});
