import type { EmptyStateProps } from '../../components';
import type { LocationPermissionStatus } from '../../services';

export type PermissionText = Pick<EmptyStateProps, 'icon' | 'title' | 'message'>;

export const CAMERA_DENIED_TEXT: PermissionText = {
  icon: 'camera-off-outline',
  title: 'Camera access needed',
  message: 'A selfie confirms that it is you. Allow the camera for Crewfold in Settings.',
};

const LOCATION_DENIED_TEXT: PermissionText = {
  icon: 'map-marker-off-outline',
  title: 'Location access needed',
  message: 'Your location confirms that you are on site. Allow it for Crewfold in Settings.',
};

export const LOCATION_TEXT: Record<Exclude<LocationPermissionStatus, 'granted'>, PermissionText> = {
  undetermined: LOCATION_DENIED_TEXT,
  denied: LOCATION_DENIED_TEXT,
  approximate: {
    icon: 'map-marker-question-outline',
    title: 'Precise location needed',
    message: "An approximate location can't show that you are on site. Turn on precise location in Settings.",
  },
  disabled: {
    icon: 'map-marker-off-outline',
    title: 'Location is turned off',
    message: "Turn on location in your phone's settings to check in or out.",
  },
};
