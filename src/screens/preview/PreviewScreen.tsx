import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageTitle } from 'components/layout/PageTitle';
import { RouteActionBar } from 'components/route/RouteActionBar';
import { RouteOverview } from 'components/route/RouteOverview';
import { Banner } from 'components/ui/Banner';
import { Button } from 'components/ui/Button';
import { useAppDispatch, useAppSelector } from 'hooks/common/useAppStore';
import { useUnitFormatter } from 'hooks/common/useUnitFormatter';
import { useRouteRecording } from 'hooks/record/useRouteRecording';
import { optionSelected } from 'store/slices/generationSlice';

import { OptionTabs } from './OptionTabs';

export function PreviewScreen(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDistance } = useUnitFormatter();
  const { recordRoute } = useRouteRecording();
  const { latest, isBumpLookupPending } = useAppSelector(
    (state) => state.generation,
  );
  if (!latest) return null;

  const { outcome, options, targetKm, selectedIndex } = latest;
  const { route } = options[selectedIndex];
  const heading =
    options.length > 1 ? (
      <OptionTabs
        options={options}
        selectedIndex={selectedIndex}
        onSelect={(index) => dispatch(optionSelected(index))}
      />
    ) : (
      <PageTitle variant='headline' title={route.name} />
    );
  const banner = outcome !== 'onTarget' && (
    <Banner
      tone='warning'
      icon='information-circle-outline'
      title={t(`preview.outcomes.${outcome}.title`, {
        target: formatDistance(targetKm * 1000).text,
      })}
      message={t(`preview.outcomes.${outcome}.message`)}
    />
  );

  return (
    <RouteOverview
      route={route}
      heading={heading}
      banner={banner}
      isBumpLookupPending={isBumpLookupPending}
      footer={
        <Button
          icon='radio-button-on'
          label={t('preview.startRecording')}
          onPress={() => recordRoute(route)}
        />
      }
    >
      <RouteActionBar route={route} />
    </RouteOverview>
  );
}
