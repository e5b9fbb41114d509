import type { BundleProgress } from '@crewfold/api-client';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Text } from '../../../components';
import { spacing, type Accent } from '../../../constants/theme';

export function ItemProgress({ progress, accent }: { progress: BundleProgress; accent: Accent }) {
  return (
    <View style={styles.progress}>
      <ProgressBar label={progress.label} value={progress.fraction} accent={accent} />
      <Text variant="caption">{progress.label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.sm } });
