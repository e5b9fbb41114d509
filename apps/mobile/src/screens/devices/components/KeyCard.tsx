import { setStringAsync } from 'expo-clipboard';

import { Button, Card, DetailSection, Notice, Text } from '../../../components';
import { useApiAction } from '../../../hooks';
import { useServices } from '../../../services';

/** Shows a key that has just been issued. It is null when the first reply, which held it, was lost. */
export function KeyCard({ deviceKey }: { deviceKey: string | null }) {
  const { apiUrl } = useServices();
  const copy = useApiAction({ send: (key: string) => setStringAsync(key), successMessage: 'Key copied' });
  if (deviceKey === null) {
    return <Notice tone="warning" message="The key did not reach this phone. Open the device and issue a new one." />;
  }
  return (
    <>
      <Notice tone="warning" message="Copy this key to the device now. It will not be shown again." />
      <Card>
        <Text variant="input" selectable>
          {deviceKey}
        </Text>
        <Button variant="outline" icon="content-copy" label="Copy key" onPress={() => copy.mutate(deviceKey)} />
      </Card>
      <DetailSection items={[{ label: 'Send readings to', value: `${apiUrl}/api/v1/device-readings` }]} />
    </>
  );
}
