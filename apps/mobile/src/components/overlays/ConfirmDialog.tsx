import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { radius, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Columns } from '../layout/Columns';
import { Button } from '../primitives/Button';
import { Text } from '../primitives/Text';

export interface ConfirmOptions {
  title: string;
  message: string;
  /** A verb that names the outcome, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}: ConfirmDialogProps) {
  const styles = useStyles();
  return (
    <Portal>
      <Dialog visible onDismiss={() => onAnswer(false)} style={styles.dialog}>
        <View role="alertdialog" aria-label={title} style={styles.content}>
          <Text variant="header" role="heading">
            {title}
          </Text>
          <ScrollView style={styles.message}>
            <Text color="textSecondary">{message}</Text>
          </ScrollView>
          <Columns>
            <Button variant="outline" label={cancelLabel} onPress={() => onAnswer(false)} />
            <Button variant={isDestructive ? 'danger' : 'solid'} label={confirmLabel} onPress={() => onAnswer(true)} />
          </Columns>
        </View>
      </Dialog>
    </Portal>
  );
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [dialogProps, setDialogProps] = useState<ConfirmDialogProps | null>(null);

  const confirm = useCallback<Confirm>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      const onAnswer = (isConfirmed: boolean) => {
        setDialogProps(null);
        resolve(isConfirmed);
      };
      setDialogProps({ ...options, onAnswer });
    });
  }, []);

  return (
    <ConfirmContext value={confirm}>
      {children}
      {dialogProps && <ConfirmDialog {...dialogProps} />}
    </ConfirmContext>
  );
}

/** Returns a function that shows a dialog and resolves with the answer. Use it only for what cannot be undone. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm must be called inside ConfirmProvider');
  }
  return confirm;
}

const useStyles = createStyles(({ colors }) => ({
  dialog: { maxHeight: '90%', borderRadius: radius.sheet, backgroundColor: colors.card },
  // Paper gives a dialog's first child its top margin.
  content: { flexShrink: 1, gap: spacing.sm, paddingHorizontal: 20, paddingBottom: 20 },
  message: { marginBottom: spacing.md },
}));
