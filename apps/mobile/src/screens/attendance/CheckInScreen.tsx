import { useEffect, useState } from 'react';

import { RowGroup, Screen } from '../../components';
import { usePermission } from '../../hooks';
import type { AttendanceStackParamList } from '../../navigation/AttendanceStack';
import type { DomainScreenProps } from '../../navigation/types';
import { useServices, type LocalFile } from '../../services';
import { useCurrentUser } from '../../store/sessionStore';
import { EVENT_TEXT } from './attendanceText';
import { PositionRow } from './components/PositionRow';
import { SelfieCapture } from './components/SelfieCapture';
import { SettingsPrompt } from './components/SettingsPrompt';
import { useGeofences } from './hooks/useGeofences';
import { useLivePosition } from './hooks/useLivePosition';
import { useRecordEvent } from './hooks/useRecordEvent';
import { CAMERA_DENIED_TEXT, LOCATION_TEXT } from './permissionText';

type CheckInScreenProps = DomainScreenProps<AttendanceStackParamList, 'CheckIn'>;

function EventCapture({ navigation, route }: CheckInScreenProps) {
  const { type } = route.params;
  const { camera, location } = useServices();
  const { status: cameraStatus, requestPermission: requestCamera } = usePermission(camera);
  const {
    status: locationStatus,
    requestPermission: requestLocation,
    refreshPermission: refreshLocation,
  } = usePermission(location);
  const [hasRequested, setHasRequested] = useState(false);
  const livePosition = useLivePosition(locationStatus === 'granted');
  const geofences = useGeofences();
  const recordEvent = useRecordEvent(type);

  // One after the other: Android drops a permission request while another is showing.
  useEffect(() => {
    void requestCamera()
      .then(requestLocation)
      .then(() => setHasRequested(true));
  }, [requestCamera, requestLocation]);

  async function handleCapture(selfie: LocalFile) {
    const result = await recordEvent(selfie);
    if ('refusalMessage' in result) {
      await refreshLocation();
      return result.refusalMessage;
    }
    // The user may have gone back while the position was being found.
    if (navigation.isFocused()) {
      navigation.replace('AttendanceResult', { eventId: result.eventId, type });
    }
    return null;
  }

  if (cameraStatus !== 'granted') {
    return hasRequested && <SettingsPrompt {...CAMERA_DENIED_TEXT} />;
  }
  if (locationStatus !== 'granted') {
    return hasRequested && <SettingsPrompt {...LOCATION_TEXT[locationStatus ?? 'denied']} />;
  }
  return (
    <SelfieCapture busyMessage="Confirming your location…" onCapture={handleCapture}>
      <RowGroup>
        <PositionRow {...livePosition} geofences={geofences} />
      </RowGroup>
    </SelfieCapture>
  );
}

/** Records a check-in or a check-out. */
export function CheckInScreen(props: CheckInScreenProps) {
  const { navigation, route } = props;
  const { type } = route.params;
  const { isFaceEnrolled } = useCurrentUser();

  useEffect(() => {
    if (!isFaceEnrolled) {
      navigation.replace('FaceEnrolment', { nextType: type });
    }
  }, [isFaceEnrolled, navigation, type]);

  return (
    <Screen title={EVENT_TEXT[type].action} isScrollable={false}>
      {isFaceEnrolled && <EventCapture {...props} />}
    </Screen>
  );
}
