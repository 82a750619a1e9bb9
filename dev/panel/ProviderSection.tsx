import type { ReactElement } from 'react';

import { ChoiceRow } from 'components/ui/ChoiceRow';
import { GroupLabel } from 'components/ui/GroupLabel';
import { RowGroup } from 'components/ui/RowGroup';

import type { SectionProps } from './standIns';
import { SwitchRow } from './SwitchRow';

const ROUTER_ANSWERS = ['works', 'timeout', 'refused', 'noRoute'] as const;
const LATENCIES_MS = [0, 300, 2000];

export function ProviderSection({
  standIns: { network },
  setControls,
}: SectionProps): ReactElement {
  const { failures } = network;
  return (
    <>
      <GroupLabel title='Providers' />
      <RowGroup>
        <SwitchRow
          title='Offline'
          isOn={network.isOffline}
          onChange={(isOffline) => setControls(network, { isOffline })}
        />
        <SwitchRow
          title='Address search fails'
          isOn={failures.geocoder !== undefined}
          onChange={(isOn) =>
            setControls(failures, { geocoder: isOn ? 'refused' : undefined })
          }
        />
        <SwitchRow
          title='Speed bump lookup fails'
          isOn={failures.bumpSource !== undefined}
          onChange={(isOn) =>
            setControls(failures, { bumpSource: isOn ? 'refused' : undefined })
          }
        />
        <ChoiceRow
          title='Router'
          values={ROUTER_ANSWERS}
          value={failures.router ?? 'works'}
          getLabel={String}
          onChange={(answer) =>
            setControls(failures, {
              router: answer === 'works' ? undefined : answer,
            })
          }
        />
        <ChoiceRow
          title='Latency'
          values={LATENCIES_MS}
          value={network.latencyMs}
          getLabel={(latencyMs) => `${latencyMs} ms`}
          onChange={(latencyMs) => setControls(network, { latencyMs })}
        />
      </RowGroup>
    </>
  );
}
