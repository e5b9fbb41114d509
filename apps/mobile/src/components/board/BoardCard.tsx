import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { radius, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { BoardEntry, BoardItem, BoardSource } from './types';
import { HOLD_DURATION_MS, type CreateDragGesture } from './useBoardDrag';

interface CardContentProps<Item extends BoardItem, Stage extends string> {
  item: Item;
  source: BoardSource<Item, Stage>;
}

export function CardContent<Item extends BoardItem, Stage extends string>(props: CardContentProps<Item, Stage>) {
  const { item, source } = props;
  const styles = useStyles();
  return (
    <View style={styles.content}>
      <Text variant="title" numberOfLines={3} style={styles.title}>
        {source.getTitle(item)}
      </Text>
      {source.renderDetails(item)}
    </View>
  );
}

export interface CardActions<Item extends BoardItem, Stage extends string> {
  createGesture: CreateDragGesture<BoardEntry<Item, Stage>>;
  onOpen: (item: Item) => void;
  onOpenMenu: (entry: BoardEntry<Item, Stage>) => void;
}

interface BoardCardProps<Item extends BoardItem, Stage extends string>
  extends CardContentProps<Item, Stage>, CardActions<Item, Stage> {
  stage: Stage;
  isMovable: boolean;
  /** The card stays mounted as a dashed outline, because its gesture ends when it unmounts. */
  isDragged: boolean;
}

export function BoardCard<Item extends BoardItem, Stage extends string>(props: BoardCardProps<Item, Stage>) {
  const { item, stage, source, isMovable, isDragged, createGesture, onOpen, onOpenMenu } = props;
  const styles = useStyles();
  const cardRef = useAnimatedRef<View>();
  const title = source.getTitle(item);
  // eslint-disable-next-line react-hooks/refs -- The gesture reads cardRef when a drag starts, not during render.
  const gesture = createGesture({ item, stage }, cardRef).enabled(isMovable);
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View ref={cardRef} collapsable={false} style={styles.card}>
        <View style={isDragged && styles.hidden}>
          {/* A handled long press cancels onPress, so releasing a dragged card does not open it. */}
          <Touchable
            label={title}
            delayLongPress={HOLD_DURATION_MS}
            onLongPress={() => {}}
            onPress={() => onOpen(item)}
          >
            <CardContent item={item} source={source} />
          </Touchable>
          {!source.isLocked?.(item) && (
            <View style={styles.menu}>
              <IconButton
                icon="dots-horizontal"
                variant="plain"
                label={`Move ${title}`}
                isDisabled={!isMovable}
                onPress={() => onOpenMenu({ item, stage })}
              />
            </View>
          )}
        </View>
        {isDragged && <View style={styles.outline} />}
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors, getTint }) => ({
  card: { marginBottom: 10 },
  content: {
    gap: 2,
    padding: 14,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  title: { marginEnd: spacing.xl + spacing.xs },
  menu: { position: 'absolute', top: 3, end: 3 },
  hidden: { opacity: 0 },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.button,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: getTint('primary', 0.45),
  },
}));
