import { createGeofence, deleteGeofence, updateGeofence, useGetGeofence, type Geofence } from '@crewfold/api-client';
import { useNavigation } from '@react-navigation/native';

import { Button, Card, FormScreen, NumberField, QueryScreen, TextField, useConfirm } from '../../components';
import { GEOFENCE_PATHS } from '../../constants/stalePaths';
import { useApiAction, useApiForm } from '../../hooks';
import type { AttendanceStackParamList } from '../../navigation/AttendanceStack';
import type { DomainScreenProps } from '../../navigation/types';
import { SiteLocation } from './components/SiteLocation';
import { siteSchema } from './siteSchema';

const DEFAULT_RADIUS_M = 200;

function DeleteSiteButton({ site }: { site: Geofence }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const deletion = useApiAction({
    send: () => deleteGeofence(site.id),
    invalidates: GEOFENCE_PATHS,
    successMessage: 'Site deleted',
    onSuccess: () => navigation.goBack(),
  });

  async function confirmDeletion() {
    const message = 'Nobody will be able to check in there. Past check-ins are kept.';
    if (await confirm({ title: `Delete ${site.name}?`, message, confirmLabel: 'Delete', isDestructive: true })) {
      deletion.mutate();
    }
  }

  return <Button variant="danger" label="Delete site" isLoading={deletion.isPending} onPress={confirmDeletion} />;
}

function SiteForm({ site }: { site?: Geofence }) {
  const navigation = useNavigation();
  const form = useApiForm({
    schema: siteSchema,
    defaultValues: {
      name: site?.name ?? '',
      lat: String(site?.lat ?? ''),
      lng: String(site?.lng ?? ''),
      radiusM: String(site?.radiusM ?? DEFAULT_RADIUS_M),
    },
    send: (values, { id }) => (site ? updateGeofence(site.id, values) : createGeofence({ id, ...values })),
    invalidates: GEOFENCE_PATHS,
    successMessage: 'Site saved',
    onSuccess: () => navigation.goBack(),
  });
  return (
    <FormScreen title={site ? 'Edit site' : 'New site'} form={form} submitLabel="Save site">
      <Card>
        <TextField control={form.control} name="name" label="Name" returnKeyType="next" />
        <NumberField control={form.control} name="radiusM" label="Radius in metres" hint="From 50 to 2000" />
      </Card>
      <SiteLocation form={form} />
      {site && <DeleteSiteButton site={site} />}
    </FormScreen>
  );
}

function EditSite({ id }: { id: string }) {
  const query = useGetGeofence(id);
  return (
    <QueryScreen title="Edit site" query={query} isForm>
      {(site) => <SiteForm site={site} />}
    </QueryScreen>
  );
}

export function SiteFormScreen({ route }: DomainScreenProps<AttendanceStackParamList, 'SiteForm'>) {
  return route.params ? <EditSite id={route.params.id} /> : <SiteForm />;
}
