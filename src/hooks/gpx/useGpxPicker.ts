import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast } from 'components/feedback/toasts';
import { useServices } from 'hooks/common/useServices';
import { useSingleFlight } from 'hooks/common/useSingleFlight';
import { useProGate } from 'hooks/pro/useProGate';

export interface GpxPicker {
  /** Opens the import screen for the file that a Pro user picks. */
  pickGpxFile(): Promise<void>;
}

export function useGpxPicker(): GpxPicker {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gpxFiles } = useServices();
  const { requireFeature } = useProGate();

  const [pickGpxFile] = useSingleFlight(async () => {
    if (!requireFeature('gpx')) return;
    try {
      const file = await gpxFiles.pickFile();
      if (file) navigation.navigate('GpxImport', file);
    } catch {
      showToast({ tone: 'error', message: t('gpx.pickFailed') });
    }
  });

  return { pickGpxFile };
}
