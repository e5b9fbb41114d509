import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices, type Position } from '../../../services';

export interface LivePosition {
  position: Position | null;
  hasFailed: boolean;
}

const NO_POSITION: LivePosition = { position: null, hasFailed: false };

/** Follows the device while `isEnabled` and the screen is focused. For display only: an event takes a fresh fix. */
export function useLivePosition(isEnabled: boolean): LivePosition {
  const { location } = useServices();
  const isFocused = useIsFocused();
  const [livePosition, setLivePosition] = useState(NO_POSITION);

  useEffect(() => {
    if (!isEnabled || !isFocused) {
      return undefined;
    }
    return location.watchPosition(
      (position) => setLivePosition({ position, hasFailed: false }),
      () => setLivePosition({ position: null, hasFailed: true }),
    );
  }, [isEnabled, isFocused, location]);

  return isEnabled ? livePosition : NO_POSITION;
}
