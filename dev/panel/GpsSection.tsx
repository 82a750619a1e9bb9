import type { ReactElement } from 'react';

import { ChoiceRow } from 'components/ui/ChoiceRow';
import { GroupLabel } from 'components/ui/GroupLabel';
import { RowGroup } from 'components/ui/RowGroup';

import type { GpsSettings } from './useSimulatedGps';

interface Props {
  settings: GpsSettings;
  onChange: (settings: GpsSettings) => void;
}

export function GpsSection({ settings, onChange }: Props): ReactElement {
  return (
    <>
      <GroupLabel title='Simulated GPS' />
      <RowGroup>
        <ChoiceRow
          title='Speed'
          note='While recording, the position follows the current route, or a demo loop.'
          values={[0, 30, 70, 110]}
          value={settings.speedKmh}
          getLabel={(speedKmh) =>
            speedKmh === 0 ? 'No signal' : `${speedKmh} km/h`
          }
          onChange={(speedKmh) => onChange({ ...settings, speedKmh })}
        />
        <ChoiceRow
          title='Time'
          values={[1, 10, 60, 300]}
          value={settings.timeFactor}
          getLabel={(timeFactor) => `×${timeFactor}`}
          onChange={(timeFactor) => onChange({ ...settings, timeFactor })}
        />
      </RowGroup>
    </>
  );
}
