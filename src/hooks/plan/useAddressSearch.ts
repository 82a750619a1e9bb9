import { useEffect, useState } from 'react';

import type { Point } from 'domain/geometry/coordinate';
import { ProviderError } from 'domain/routing/providerError';
import { useServices } from 'hooks/common/useServices';

export type AddressSearchState =
  | { status: 'idle' | 'searching' | 'offline' | 'failed' }
  | { status: 'done'; query: string; results: Required<Point>[] };

interface AddressSearch {
  state: AddressSearchState;
  /** Call it on submit only: Nominatim's usage policy forbids search as the user types. */
  searchAddress(text: string): void;
}

function classifyError(error: unknown): AddressSearchState {
  const isOffline =
    error instanceof ProviderError &&
    (error.failure === 'offline' || error.failure === 'timeout');
  return { status: isOffline ? 'offline' : 'failed' };
}

export function useAddressSearch(): AddressSearch {
  const { geocoder } = useServices();
  const [state, setState] = useState<AddressSearchState>({ status: 'idle' });
  const [controller, setController] = useState<AbortController | null>(null);

  // A newer search, or closing the sheet, cancels the one in flight.
  useEffect(() => () => controller?.abort(), [controller]);

  async function searchAddress(text: string): Promise<void> {
    const query = text.trim();
    if (query === '') return;
    const newController = new AbortController();
    setController(newController);
    setState({ status: 'searching' });
    const newState = await geocoder
      .search(query, newController.signal)
      .then(
        (results): AddressSearchState => ({ status: 'done', query, results }),
        classifyError,
      );
    if (!newController.signal.aborted) setState(newState);
  }

  return { state, searchAddress };
}
