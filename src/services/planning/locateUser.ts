import type { Coordinate } from 'domain/geometry/coordinate';
import type {
  LocationAccess,
  LocationProvider,
} from 'services/interfaces/locationProvider';

export class LocationError extends Error {
  readonly failure: 'locationDenied' | 'locationUnknown';

  constructor(failure: LocationError['failure'], message: string) {
    super(message);
    this.name = 'LocationError';
    this.failure = failure;
  }
}

/** An approximate position is enough for planning, unlike recording. */
export function allowsPlanning(access: LocationAccess): boolean {
  return access === 'granted' || access === 'approximate';
}

/**
 * Asks for permission if the user has not decided yet.
 * @throws LocationError
 */
export async function locateUser(
  location: LocationProvider,
): Promise<Coordinate> {
  const access = await location.requestAccess();
  if (!allowsPlanning(access))
    throw new LocationError('locationDenied', `Location access is "${access}"`);
  const position = await location.getCurrentPosition();
  if (!position)
    throw new LocationError(
      'locationUnknown',
      'No position arrived within the timeout',
    );
  return position;
}
