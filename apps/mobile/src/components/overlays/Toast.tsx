import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { radius, spacing } from '../../constants/theme';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
/** Clears the tab bar and a pinned footer. */
const BOTTOM_OFFSET = 76;

interface ToastOptions {
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

type ShowToast = (message: string, options?: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<(ToastOptions & { key: number; message: string }) | null>(null);

  const showToast = useCallback<ShowToast>((message, options) => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast((previous) => ({ ...options, message, key: (previous?.key ?? 0) + 1 }));
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.key}
          visible
          onDismiss={() => setToast(null)}
          duration={toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS}
          action={toast.action}
          wrapperStyle={styles.wrapper}
          style={[styles.toast, !toast.action && styles.passThrough]}
        >
          <View style={styles.content}>
            <Icon name={toast.isError ? 'alert-circle-outline' : 'check-circle-outline'} size={20} color="onToast" />
            <Text variant="control" color="onToast" style={styles.message}>
              {toast.message}
            </Text>
          </View>
        </Snackbar>
      )}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) {
    throw new Error('useToast must be called inside ToastProvider');
  }
  return showToast;
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  toast: { marginHorizontal: spacing.gutter, borderRadius: radius.button },
  passThrough: { pointerEvents: 'none' },
  content: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  message: { flex: 1 },
});
