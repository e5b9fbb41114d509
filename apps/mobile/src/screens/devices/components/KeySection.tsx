import { replaceDeviceKey, revokeDeviceKey, type Device } from '@crewfold/api-client';

import { Button, Columns, Section, useConfirm } from '../../../components';
import { DEVICE_PATHS } from '../../../constants/stalePaths';
import { useApiAction, useConfirmedAction } from '../../../hooks';
import { KeyCard } from './KeyCard';

export function KeySection({ device }: { device: Device }) {
  const confirm = useConfirm();
  const replacement = useApiAction({ send: () => replaceDeviceKey(device.id), invalidates: DEVICE_PATHS });
  const revocation = useConfirmedAction({
    prompt: {
      title: 'Revoke the key?',
      message: `${device.name} can no longer send readings. Its past readings are kept.`,
      confirmLabel: 'Revoke',
      isDestructive: true,
    },
    send: () => revokeDeviceKey(device.id),
    invalidates: DEVICE_PATHS,
    successMessage: 'Key revoked',
    onSuccess: () => replacement.reset(),
  });

  async function confirmReplacement() {
    const message = 'The current key stops working at once.';
    if (device.isRevoked || (await confirm({ title: 'Issue a new key?', message, confirmLabel: 'Issue key' }))) {
      replacement.mutate();
    }
  }

  return (
    <Section title="Key">
      {replacement.data && <KeyCard deviceKey={replacement.data.key} />}
      <Columns>
        <Button variant="outline" label="New key" isLoading={replacement.isPending} onPress={confirmReplacement} />
        {!device.isRevoked && (
          <Button variant="danger" label="Revoke key" isLoading={revocation.isPending} onPress={revocation.request} />
        )}
      </Columns>
    </Section>
  );
}
