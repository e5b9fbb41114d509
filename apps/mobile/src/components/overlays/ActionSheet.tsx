import type { Accent } from '../../constants/theme';
import { Row } from '../layout/Row';
import type { IconName } from '../primitives/Icon';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  description?: string;
  accent?: Accent;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'> {
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps} isFlush>
      {actions.map((action) => (
        <Row
          key={action.label}
          title={action.label}
          subtitle={action.description}
          icon={action.icon}
          accent={action.isDestructive ? 'error' : action.accent}
          titleColor={action.isDestructive ? 'error' : undefined}
          trailing={null}
          onPress={() => {
            sheetProps.onClose();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
