import { useState } from 'react';

import { decodeRouteLink, type LinkResult } from 'domain/sharing/routeLink';
import { useServices } from 'hooks/common/useServices';

export function useSharedRoute(payload: string): LinkResult {
  const { clock } = useServices();
  const [openedAt] = useState(() => new Date(clock.getTime()).toISOString());
  return decodeRouteLink(payload, openedAt);
}
