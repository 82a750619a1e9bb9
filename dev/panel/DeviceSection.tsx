import type { ReactElement } from 'react';

import { ChoiceRow } from 'components/ui/ChoiceRow';
import { GroupLabel } from 'components/ui/GroupLabel';
import { RowGroup } from 'components/ui/RowGroup';

import type { SetControls, SimulatedDevice } from './standIns';
import { SwitchRow } from './SwitchRow';

const LOCATION_ACCESS_VALUES = [
  'granted',
  'approximate',
  'denied',
  'servicesOff',
] as const;

interface Props {
  device: SimulatedDevice;
  setControls: SetControls;
}

export function DeviceSection({
  device: { location, mediaPicker, databaseFile, system },
  setControls,
}: Props): ReactElement {
  // A user changes a permission in the system's settings, and then returns to the app.
  function setLocationControls(
    changes: Partial<typeof location.controls>,
  ): void {
    setControls(location.controls, changes);
    system.returnToForeground();
  }

  return (
    <>
      <GroupLabel title='Phone' />
      <RowGroup>
        <ChoiceRow
          title='Location access'
          values={LOCATION_ACCESS_VALUES}
          value={location.controls.access}
          getLabel={String}
          onChange={(access) => setLocationControls({ access })}
        />
        <SwitchRow
          title='Background location denied'
          isOn={location.controls.backgroundPermission === 'denied'}
          onChange={(isOn) =>
            setLocationControls({
              backgroundPermission: isOn ? 'denied' : 'granted',
            })
          }
        />
        <SwitchRow
          title='Camera denied'
          isOn={mediaPicker.controls.isCameraDenied}
          onChange={(isCameraDenied) =>
            setControls(mediaPicker.controls, { isCameraDenied })
          }
        />
        <SwitchRow
          title='Storage full'
          isOn={databaseFile.controls.isDiskFull}
          onChange={(isDiskFull) =>
            setControls(databaseFile.controls, { isDiskFull })
          }
        />
      </RowGroup>
    </>
  );
}
