import { useTranslation } from 'react-i18next';

import { showToast } from 'components/feedback/toasts';
import type { Route } from 'domain/routes/route';
import { useServices } from 'hooks/common/useServices';
import { useProGate } from 'hooks/pro/useProGate';
import { useSaveRouteMutation } from 'store/queries/routeQueries';

export interface RouteSaver {
  /** Resolves with whether `route` is now in the Library, having told the user the outcome. Never rejects. */
  saveRoute(route: Route): Promise<boolean>;
}

export function useRouteSaver(): RouteSaver {
  const { t } = useTranslation();
  const { system } = useServices();
  const { tier, showProPrompt } = useProGate();
  const [storeRoute] = useSaveRouteMutation();

  async function saveRoute(route: Route): Promise<boolean> {
    const { data: outcome } = await storeRoute({ route, tier });
    if (!outcome) {
      showToast({ tone: 'error', message: t('library.saveFailed') });
      return false;
    }
    if (outcome === 'limitReached') {
      void showProPrompt('savedRoutes');
      return false;
    }
    system.playHaptic();
    showToast({ tone: 'success', message: t(`library.${outcome}`) });
    return true;
  }

  return { saveRoute };
}
