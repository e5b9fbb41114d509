import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { EmptyState } from './EmptyState';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <EmptyState
        icon="alert-circle-outline"
        accent="error"
        title="Something went wrong"
        message="Anything waiting to sync is still on this phone."
        action={{ label: 'Reopen Crewfold', icon: 'refresh', onPress: resetErrorBoundary }}
      />
    </View>
  );
}
