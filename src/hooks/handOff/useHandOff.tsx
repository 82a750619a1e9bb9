import { HandOffSheet } from 'components/handOff/HandOffSheet';
import type { Route } from 'domain/routes/route';
import { useSheets } from 'hooks/common/useSheets';

export interface HandOff {
  /** @param options `fromDistanceM` is how far along the route's line the driver already is. */
  openHandOff(route: Route, options?: { fromDistanceM?: number }): void;
}

export function useHandOff(): HandOff {
  const { openSheet } = useSheets();
  return {
    openHandOff(route, options) {
      void openSheet((close) => (
        <HandOffSheet
          route={route}
          fromDistanceM={options?.fromDistanceM ?? 0}
          onDismiss={() => close(null)}
        />
      ));
    },
  };
}
