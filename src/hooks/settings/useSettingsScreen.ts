import { useTranslation } from 'react-i18next';

import { showToast } from 'components/feedback/toasts';
import type { SampleInterval, Settings } from 'domain/settings/settings';
import { hasFeature, resolveSampleInterval } from 'domain/tiers/limits';
import { useAppDispatch, useAppSelector } from 'hooks/common/useAppStore';
import { useServices } from 'hooks/common/useServices';
import { useSheets } from 'hooks/common/useSheets';
import { useSingleFlight } from 'hooks/common/useSingleFlight';
import { useProGate } from 'hooks/pro/useProGate';
import { eraseUserData } from 'store/actions/dataResetActions';
import { settingsChanged } from 'store/slices/settingsSlice';

interface SettingsScreenModel {
  /** As they apply now: a free user's sampling interval is the fixed one. */
  settings: Settings;
  isSamplingLocked: boolean;
  appVersion: string;
  changeSettings(changes: Partial<Settings>): void;
  changeSampleInterval(sampleSec: SampleInterval): void;
  openSitePage(page: 'help' | 'privacy'): void;
  resetData(): Promise<void>;
}

export function useSettingsScreen(): SettingsScreenModel {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { links, siteUrl, system } = useServices();
  const { confirmAction } = useSheets();
  const { tier, requireFeature } = useProGate();
  const storedSettings = useAppSelector((state) => state.settings);
  const settings = {
    ...storedSettings,
    sampleSec: resolveSampleInterval(tier, storedSettings.sampleSec),
  };

  const changeSettings = (changes: Partial<Settings>): void =>
    void dispatch(settingsChanged(changes));

  const [resetData] = useSingleFlight(async () => {
    const isConfirmed = await confirmAction({
      title: t('settings.resetTitle'),
      message: t('settings.resetMessage'),
      confirmLabel: t('settings.resetConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(eraseUserData()).then(
      () => showToast({ tone: 'success', message: t('settings.resetDone') }),
      () => showToast({ tone: 'error', message: t('settings.resetFailed') }),
    );
  });

  return {
    settings,
    isSamplingLocked: !hasFeature(tier, 'samplingRate'),
    appVersion: system.appVersion,
    changeSettings,
    changeSampleInterval(sampleSec) {
      if (sampleSec !== settings.sampleSec && requireFeature('samplingRate'))
        changeSettings({ sampleSec });
    },
    openSitePage(page) {
      links
        .openWebPage(`${siteUrl}/${page}.html`)
        .catch(() =>
          showToast({ tone: 'error', message: t('settings.pageFailed') }),
        );
    },
    resetData,
  };
}
