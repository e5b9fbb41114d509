import { useNavigation } from '@react-navigation/native';

import { Button, Columns, Panel, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { useServices } from '../../../services';
import { useOfflineQueue, useQueueItems } from '../../../services/queue';
import { buildEventDraft } from '../../teamAttendance/shiftForm';
import { attendanceKind } from '../attendanceQueue';

/** Tells the user about each queued event that was rejected after they had left its result screen. */
export function RejectionNotices() {
  const navigation = useNavigation();
  const { crashReporter } = useServices();
  const queue = useOfflineQueue();
  const format = useFormat();

  function openCorrection(type: 'in' | 'out', capturedAt: string) {
    const params = buildEventDraft(type, format.dateOf(capturedAt), format.time(capturedAt));
    navigation.navigate('Attendance', { screen: 'CorrectionForm', params });
  }

  return useQueueItems(attendanceKind)
    .filter((item) => item.status === 'rejected')
    .map(({ id, payload: { type, capturedAt }, reason }) => (
      <Panel key={id} accent="error" title={format.dateTime(capturedAt)}>
        <Text variant="label" color="error" role="alert">
          {`Your check-${type} was rejected: ${reason}`}
        </Text>
        <Columns>
          <Button
            variant="outline"
            label="Dismiss"
            onPress={() => void queue.dismissItem(id).catch(crashReporter.recordError)}
          />
          <Button variant="solid" label="Correct it" onPress={() => openCorrection(type, capturedAt)} />
        </Columns>
      </Panel>
    ));
}
