import type { Notice } from '@crewfold/api-client';
import { View } from 'react-native';

import { IconBadge, Text, Touchable } from '../../components';
import { spacing } from '../../constants/theme';
import { createStyles, useFormat, useIsLargeText } from '../../hooks';
import { NOTICE_TARGETS } from './noticeTargets';

export function NoticeRow({ notice, onPress }: { notice: Notice; onPress: () => void }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const time = useFormat().time(notice.createdAt);
  const { icon, accent } = NOTICE_TARGETS[notice.target];
  const isUnread = notice.readAt === null;
  return (
    <Touchable
      label={[isUnread && 'Unread', notice.title, notice.body, time].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {!isLargeText && <IconBadge icon={icon} accent={accent} />}
      <View style={styles.text}>
        <Text variant={isUnread ? 'title' : 'body'} numberOfLines={4}>
          {notice.title}
        </Text>
        {notice.body ? (
          <Text variant="caption" numberOfLines={2}>
            {notice.body}
          </Text>
        ) : null}
      </View>
      <View style={styles.status}>
        <Text variant="caption" isTabular maxFontSizeMultiplier={1.3}>
          {time}
        </Text>
        {isUnread && <View style={styles.unreadDot} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
  status: { alignItems: 'flex-end', gap: spacing.sm, paddingTop: 2 },
  unreadDot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.primary },
}));
