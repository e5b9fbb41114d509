import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { SheetHeader, SheetModal, type SheetModalProps } from './SheetModal';

export interface SheetProps extends SheetModalProps {
  title: string;
  subtitle?: string;
  /** Drops the padding and gaps, for `Row` children. */
  isFlush?: boolean;
}

/** A titled sheet that takes the height of its content, and scrolls beyond the screen's. */
export function Sheet({ title, subtitle, isFlush, children, ...modalProps }: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <SheetModal {...modalProps}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View role="dialog" aria-label={title} aria-modal style={{ paddingBottom: insets.bottom + spacing.lg }}>
          <SheetHeader title={title} subtitle={subtitle} onClose={modalProps.onClose} />
          <View style={!isFlush && styles.content}>{children}</View>
        </View>
      </BottomSheetScrollView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, paddingHorizontal: spacing.gutter } });
