import { useEffect, useState } from 'react';

import { decodePolyline } from 'domain/geometry/polyline';
import { useAppSelector } from 'hooks/common/useAppStore';

import { createDriveSimulator } from '../driveSimulator';
import { createSyntheticSamples } from '../syntheticTrack';
import type { SimulatedDevice } from './standIns';

export interface GpsSettings {
  /** 0 stops the fixes, as a lost signal does. */
  speedKmh: number;
  timeFactor: number;
}

const DEMO_LOOP = {
  seed: 1,
  startMs: 0,
  distanceM: 25_000,
  reliefM: 0,
  sampleSec: 2,
};

/** Drives the simulated GPS along the route being recorded, or round a demo loop when there is none. */
export function useSimulatedGps(
  device: SimulatedDevice | undefined,
  { speedKmh, timeFactor }: GpsSettings,
): void {
  const plannedPolyline = useAppSelector(
    (state) => state.recording.plannedRoute?.polyline,
  );
  const [simulator] = useState(() => device && createDriveSimulator(device));
  const [start] = useState(device?.location.controls.position);

  useEffect(() => {
    if (!simulator || !start || speedKmh === 0) return;
    const line = plannedPolyline
      ? decodePolyline(plannedPolyline)
      : createSyntheticSamples({ ...DEMO_LOOP, start });
    simulator.start({ line, speedMs: speedKmh / 3.6, timeFactor });
    return simulator.stop;
  }, [simulator, start, plannedPolyline, speedKmh, timeFactor]);
}
