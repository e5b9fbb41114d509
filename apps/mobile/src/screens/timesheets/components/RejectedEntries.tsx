import { useNavigation } from '@react-navigation/native';

import { Button, Card, Columns, Notice, Row } from '../../../components';
import { useFormat } from '../../../hooks';
import { useServices } from '../../../services';
import { useOfflineQueue } from '../../../services/queue';
import { formatHours } from '../../../utils/numbers';
import { useRejectedEntries } from '../hooks/useRejectedEntries';
import { sumHours } from '../hours';
import { describeWork } from '../work';

/** The queued entries that the server refused. Each stays until the user corrects or discards it. */
export function RejectedEntries() {
  const { crashReporter } = useServices();
  const navigation = useNavigation();
  const queue = useOfflineQueue();
  const format = useFormat();
  const items = useRejectedEntries();

  return items.map(({ id, payload, reason }) => {
    const isGroup = 'entries' in payload;
    const screen = isGroup ? 'GroupTimesheet' : 'LogHours';
    return (
      <Card key={id}>
        <Row
          isFlush
          {...describeWork(payload.work, format.date(payload.date), isGroup ? 'Team timesheet' : null)}
          value={formatHours(isGroup ? sumHours(payload.entries) : payload.hours)}
          status={{ label: 'Rejected', accent: 'error' }}
        />
        <Notice tone="error" message={reason ?? ''} />
        <Columns>
          <Button
            variant="outline"
            label="Discard"
            onPress={() => void queue.dismissItem(id).catch(crashReporter.recordError)}
          />
          <Button
            variant="solid"
            label="Correct"
            onPress={() => navigation.navigate('Timesheets', { screen, params: { rejectedId: id } })}
          />
        </Columns>
      </Card>
    );
  });
}
