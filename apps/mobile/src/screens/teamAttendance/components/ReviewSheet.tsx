import { useGetReviewSelfie, type ReviewEvent } from '@crewfold/api-client';
import { Image, View } from 'react-native';

import { Button, DetailSection, Icon, QueryView, Sheet, Skeleton, Text } from '../../../components';
import { radius, spacing } from '../../../constants/theme';
import { createStyles, useFormat } from '../../../hooks';
import { describeEntry } from '../../attendance/attendanceText';

const PHOTO_HEIGHT = 200;

function Photo({ label, uri }: { label: string; uri: string | null }) {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      {uri ? (
        <Image source={{ uri }} alt={label} style={styles.photo} />
      ) : (
        <View style={[styles.photo, styles.placeholder]}>
          <Icon name="image-off-outline" color="textSecondary" />
          <Text variant="caption">Not stored</Text>
        </View>
      )}
      <Text variant="caption" isCentered>
        {label}
      </Text>
    </View>
  );
}

interface ReviewSheetProps {
  event: ReviewEvent;
  isOpen: boolean;
  onClose: () => void;
  /** Undefined when the event needs no manual entry, or the user may not make it. */
  onRecord?: () => void;
}

export function ReviewSheet({ event, onRecord, ...sheetProps }: ReviewSheetProps) {
  const styles = useStyles();
  const format = useFormat();
  // Photos leave memory as soon as another event is opened.
  const query = useGetReviewSelfie(event.id, { query: { gcTime: 0 } });
  return (
    <Sheet title={event.employeeName} subtitle={describeEntry(event)} {...sheetProps}>
      <QueryView query={query} skeleton={<Skeleton height={PHOTO_HEIGHT} />}>
        {({ selfie, reference }) => (
          <View style={styles.photos}>
            <Photo label="Selfie" uri={selfie} />
            <Photo label="Enrolled photo" uri={reference} />
          </View>
        )}
      </QueryView>
      <DetailSection
        items={[
          { label: 'Taken', value: format.dateTime(event.at) },
          { label: 'Received', value: event.isOffline ? format.dateTime(event.receivedAt) : null },
          {
            label: 'Face match',
            hint: '80% or more passes',
            value: event.faceScore === null ? null : `${Math.floor(event.faceScore * 100)}%`,
          },
        ]}
      />
      {onRecord && <Button variant="solid" label="Record their attendance" onPress={onRecord} />}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  photos: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1, gap: spacing.xs },
  photo: { height: PHOTO_HEIGHT, borderRadius: radius.card, backgroundColor: colors.background },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
}));
