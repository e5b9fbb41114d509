import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Columns, Notice, Text, TextField } from '../../../components';
import { radius } from '../../../constants/theme';
import { useOpenSettings, type ApiForm } from '../../../hooks';
import { useServices, type Coordinate } from '../../../services';
import { LOCATION_TEXT } from '../../attendance/permissionText';
import { siteSchema, type Site, type SiteValues } from '../siteSchema';

const COORDINATE_DECIMALS = 6;
const circleSchema = siteSchema.omit({ name: true });

/** Sets the centre from the map, the current position or typed coordinates. It needs only one of the three. */
export function SiteLocation({ form }: { form: ApiForm<SiteValues, Site> }) {
  const { GeofenceMap, location } = useServices();
  const openSettings = useOpenSettings();
  const [lat, lng, radiusM] = useWatch({ control: form.control, name: ['lat', 'lng', 'radiusM'] });
  const circle = circleSchema.safeParse({ lat, lng, radiusM }).data;
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<{ message: string; needsSettings: boolean } | null>(null);

  function setCentre(coordinate: Coordinate) {
    for (const name of ['lat', 'lng'] as const) {
      form.setValue(name, coordinate[name].toFixed(COORDINATE_DECIMALS), { shouldDirty: true, shouldValidate: true });
    }
  }

  async function centreOnPosition() {
    setIsLocating(true);
    setFailure(null);
    try {
      const permission = await location.requestPermission();
      if (permission === 'granted') {
        setCentre(await location.getPosition());
      } else {
        setFailure({ message: LOCATION_TEXT[permission].title, needsSettings: true });
      }
    } catch {
      setFailure({
        message: 'Your position could not be found. Move into the open, or type it.',
        needsSettings: false,
      });
    }
    setIsLocating(false);
  }

  const settingsAction = { label: 'Settings', onPress: openSettings };
  return (
    <Card>
      {GeofenceMap && (
        <>
          <View style={styles.mapFrame}>
            <GeofenceMap
              accessibilityLabel="Map of the site"
              circles={circle ? [{ id: 'site', name: 'Site', ...circle }] : []}
              onSelectCoordinate={setCentre}
              style={styles.map}
            />
          </View>
          <Text variant="caption">Tap the map to set the centre of the site.</Text>
        </>
      )}
      <Button
        variant="outline"
        icon="crosshairs-gps"
        label="Use my position"
        isLoading={isLocating}
        onPress={centreOnPosition}
      />
      {failure && (
        <Notice tone="warning" message={failure.message} action={failure.needsSettings ? settingsAction : undefined} />
      )}
      <Columns>
        <TextField control={form.control} name="lat" label="Latitude" keyboardType="numbers-and-punctuation" />
        <TextField control={form.control} name="lng" label="Longitude" keyboardType="numbers-and-punctuation" />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  mapFrame: { overflow: 'hidden', borderRadius: radius.field },
  map: { height: 200 },
});
