import { createDevice, updateDevice, useGetDevice, type Device, type DeviceWithKey } from '@crewfold/api-client';
import { useState } from 'react';
import { z } from 'zod';

import { Button, Card, FormScreen, IdentityCard, NumberField, QueryScreen, Screen, TextField } from '../../components';
import { DEVICE_PATHS } from '../../constants/stalePaths';
import { useApiForm } from '../../hooks';
import type { DevicesStackParamList } from '../../navigation/DevicesStack';
import type { DomainScreenProps } from '../../navigation/types';
import { allowText, requireNumber, requireText } from '../../utils/fieldSchemas';
import { KeyCard } from './components/KeyCard';

const schema = z.object({
  name: requireText('Enter a name', 80),
  location: allowText(120),
  staleAfterMinutes: requireNumber('Enter a number of minutes', { min: 1, max: 7 * 24 * 60, maxDecimals: 0 }),
});

interface DeviceFormProps<Result> {
  device?: Device;
  send: (values: z.output<typeof schema>, context: { id: string }) => Promise<Result>;
  onSuccess: (result: Result) => void;
}

function DeviceForm<Result>({ device, send, onSuccess }: DeviceFormProps<Result>) {
  const form = useApiForm({
    schema,
    defaultValues: {
      name: device?.name ?? '',
      location: device?.location ?? '',
      staleAfterMinutes: String(device?.staleAfterMinutes ?? 15),
    },
    send,
    invalidates: DEVICE_PATHS,
    onSuccess,
  });
  return (
    <FormScreen
      title={device ? 'Edit device' : 'New device'}
      form={form}
      submitLabel={device ? 'Save changes' : 'Register device'}
    >
      <Card>
        <TextField control={form.control} name="name" label="Name" returnKeyType="next" />
        <TextField control={form.control} name="location" label="Location" returnKeyType="next" />
        <NumberField
          control={form.control}
          name="staleAfterMinutes"
          label="Stale after"
          unit="minutes"
          keyboardType="number-pad"
          hint="A reading older than this is marked as stale."
        />
      </Card>
    </FormScreen>
  );
}

export function DeviceFormScreen({ route, navigation }: DomainScreenProps<DevicesStackParamList, 'DeviceForm'>) {
  const id = route.params?.id;
  const query = useGetDevice(id ?? '', { query: { enabled: id !== undefined } });
  const [registered, setRegistered] = useState<DeviceWithKey | null>(null);

  if (registered) {
    const openDevice = () => navigation.replace('Device', { id: registered.id });
    return (
      <Screen title="Device registered" footer={<Button label="Done" onPress={openDevice} />}>
        <IdentityCard title={registered.name} subtitle={registered.location} icon="access-point" accent="blue" />
        <KeyCard deviceKey={registered.key} />
      </Screen>
    );
  }
  if (!id) {
    return <DeviceForm send={(values, context) => createDevice({ ...values, ...context })} onSuccess={setRegistered} />;
  }
  return (
    <QueryScreen title="Edit device" query={query} isForm>
      {(device) => (
        <DeviceForm device={device} send={(values) => updateDevice(id, values)} onSuccess={() => navigation.goBack()} />
      )}
    </QueryScreen>
  );
}
