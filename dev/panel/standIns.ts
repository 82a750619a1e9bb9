import type { FakeAdapters } from '../fakes/createFakeAdapters';

export type SimulatedDevice = Pick<
  FakeAdapters,
  | 'clock'
  | 'databaseFile'
  | 'location'
  | 'mediaPicker'
  | 'recordingDisplay'
  | 'system'
>;

/** What the panel can switch. The phone entry keeps the real GPS and storage, so it has no `device`. */
export interface StandIns extends Pick<
  FakeAdapters,
  'billing' | 'network' | 'roadCatalog'
> {
  device?: SimulatedDevice;
  /** Of the simulated GPS. */
  initialSpeedKmh?: number;
}

/** Changes a stand-in's controls and redraws the panel. */
export type SetControls = <Controls extends object>(
  controls: Controls,
  changes: Partial<Controls>,
) => void;

export interface SectionProps {
  standIns: StandIns;
  setControls: SetControls;
}
