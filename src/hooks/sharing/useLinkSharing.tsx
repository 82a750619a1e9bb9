import { useTranslation } from 'react-i18next';

import { showToast } from 'components/feedback/toasts';
import { ShareSheet, type ShareChoice } from 'components/sharing/ShareSheet';
import type { Route } from 'domain/routes/route';
import { formatLinkUrl } from 'domain/sharing/linkUrl';
import { hideRouteStart } from 'domain/sharing/privacyZone';
import { encodeRouteLink, toSharedRoute } from 'domain/sharing/routeLink';
import { useServices } from 'hooks/common/useServices';
import { useSheets } from 'hooks/common/useSheets';
import { useSingleFlight } from 'hooks/common/useSingleFlight';
import { loadPrivacyZoneOffset } from 'services/storage/privacyZoneOffset';

export interface LinkSharing {
  shareRoute(route: Route): Promise<void>;
}

export function useLinkSharing(): LinkSharing {
  const { t } = useTranslation();
  const { database, links, siteUrl } = useServices();
  const { openSheet } = useSheets();

  async function requestChoice(route: Route): Promise<ShareChoice | null> {
    const wholeRoute = toSharedRoute(route);
    const trimmedRoute = route.isStartPrivate
      ? hideRouteStart(wholeRoute, await loadPrivacyZoneOffset(database))
      : null;
    return openSheet<ShareChoice>((close) => (
      <ShareSheet
        wholeRoute={wholeRoute}
        trimmedRoute={trimmedRoute}
        isStartPrivate={route.isStartPrivate}
        onClose={close}
      />
    ));
  }

  async function deliverLink(choice: ShareChoice | null): Promise<void> {
    if (!choice) return;
    const url = formatLinkUrl(siteUrl, encodeRouteLink(choice.route));
    if (choice.method === 'send')
      return links.shareText(`${choice.route.name}\n${url}`);
    await links.copyText(url);
    showToast({ tone: 'success', message: t('sharing.copied') });
  }

  const [shareRoute] = useSingleFlight((route: Route) =>
    requestChoice(route)
      .then(deliverLink)
      .catch(() => showToast({ tone: 'error', message: t('sharing.failed') })),
  );

  return { shareRoute };
}
