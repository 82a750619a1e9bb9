import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Coordinate } from 'domain/geometry/coordinate';
import { useServices } from 'hooks/common/useServices';
import type { LocationProvider } from 'services/interfaces/locationProvider';
import {
  allowsPlanning,
  locateUser,
  LocationError,
} from 'services/planning/locateUser';

interface PositionState {
  position: Coordinate | null;
  failure: LocationError['failure'] | null;
}

export interface UserPosition extends PositionState {
  /** Asks for permission if needed. */
  requestPosition(): Promise<PositionState>;
}

const UNKNOWN_POSITION: PositionState = { position: null, failure: null };

function readPosition(location: LocationProvider): Promise<PositionState> {
  return locateUser(location).then(
    (position) => ({ position, failure: null }),
    (error: unknown) => ({
      position: null,
      failure:
        error instanceof LocationError ? error.failure : 'locationUnknown',
    }),
  );
}

/** Never shows the permission dialog: that waits until the user asks for something that needs it. */
async function readPositionSilently(
  location: LocationProvider,
): Promise<PositionState> {
  const access = await location.getAccess();
  if (access === 'undetermined') return UNKNOWN_POSITION;
  return allowsPlanning(access)
    ? readPosition(location)
    : { position: null, failure: 'locationDenied' };
}

export function useUserPosition(): UserPosition {
  const { location, system } = useServices();
  const isFocused = useIsFocused();
  const [state, setState] = useState(UNKNOWN_POSITION);

  useEffect(() => {
    if (!isFocused) return;
    const refreshPosition = (): void =>
      void readPositionSilently(location).then(setState, () =>
        setState(UNKNOWN_POSITION),
      );
    refreshPosition();
    return system.subscribeToForeground(refreshPosition);
  }, [isFocused, location, system]);

  async function requestPosition(): Promise<PositionState> {
    const newState = await readPosition(location);
    setState(newState);
    return newState;
  }

  return { ...state, requestPosition };
}
