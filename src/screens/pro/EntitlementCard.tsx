import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from 'components/ui/Badge';
import { ListRow } from 'components/ui/ListRow';
import { RowGroup } from 'components/ui/RowGroup';
import type { Entitlement } from 'domain/tiers/entitlement';

function describeTerm(
  { plan, expiresAt, willRenew }: Entitlement,
  t: TFunction,
): string | undefined {
  if (plan === 'lifetime') return t('pro.status.lifetime');
  if (!expiresAt) return undefined;
  return t(willRenew ? 'pro.status.renews' : 'pro.status.expires', {
    date: dayjs(expiresAt).format('D MMMM YYYY'),
  });
}

export function EntitlementCard({
  entitlement,
}: {
  entitlement: Entitlement;
}): ReactElement {
  const { t } = useTranslation();
  const { plan } = entitlement;
  return (
    <RowGroup>
      <ListRow
        icon='star'
        title={
          plan
            ? t('pro.plans.current', { plan: t(`pro.plans.${plan}.name`) })
            : t('pro.title')
        }
        subtitle={describeTerm(entitlement, t)}
        trailing={<Badge tone='success' label={t('pro.status.active')} />}
      />
      {plan !== 'lifetime' && (
        <ListRow
          icon='card-outline'
          tone='neutral'
          title={t('pro.status.manageTitle')}
          subtitle={t('pro.status.manage')}
        />
      )}
    </RowGroup>
  );
}
