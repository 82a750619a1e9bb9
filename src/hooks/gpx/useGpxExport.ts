import { useTranslation } from 'react-i18next';

import { showToast } from 'components/feedback/toasts';
import { createGpxFileName } from 'domain/gpx/gpxFileName';
import {
  writeDriveGpx,
  writeRouteGpx,
  type RouteExportFormat,
} from 'domain/gpx/writeGpx';
import type { Drive, TrackPoint } from 'domain/recording/drive';
import type { Route } from 'domain/routes/route';
import { useServices } from 'hooks/common/useServices';
import { useSheets } from 'hooks/common/useSheets';
import { useSingleFlight } from 'hooks/common/useSingleFlight';
import { useProGate } from 'hooks/pro/useProGate';

type TrackPointLoader = () => Promise<readonly TrackPoint[]>;

/** Both methods check the tier, tell the user of a failure and never reject. */
export interface GpxExport {
  exportRoute(route: Route): Promise<void>;
  exportDrive(drive: Drive, loadTrackPoints: TrackPointLoader): Promise<void>;
}

export function useGpxExport(): GpxExport {
  const { t } = useTranslation();
  const { gpxFiles } = useServices();
  const { chooseOption } = useSheets();
  const { requireFeature } = useProGate();

  const [shareGpx] = useSingleFlight(
    async (name: string, writeGpx: () => Promise<string | null>) => {
      try {
        const content = await writeGpx();
        if (content === null) {
          showToast({ tone: 'error', message: t('gpx.export.noLine') });
        } else {
          await gpxFiles.shareFile(createGpxFileName(name), content);
        }
      } catch {
        showToast({ tone: 'error', message: t('gpx.export.failed') });
      }
    },
  );

  async function exportRoute(route: Route): Promise<void> {
    if (!requireFeature('gpx')) return;
    const format = await chooseOption<RouteExportFormat>({
      title: t('gpx.export.title'),
      options: [
        {
          value: 'route',
          icon: 'navigate-outline',
          title: t('gpx.export.route'),
          subtitle: t('gpx.export.routeDetail'),
        },
        {
          value: 'track',
          icon: 'analytics-outline',
          title: t('gpx.export.track'),
          subtitle: t('gpx.export.trackDetail'),
        },
      ],
    });
    if (format === null) return;
    await shareGpx(route.name, async () => writeRouteGpx(route, format));
  }

  async function exportDrive(
    drive: Drive,
    loadTrackPoints: TrackPointLoader,
  ): Promise<void> {
    if (!requireFeature('gpx')) return;
    await shareGpx(drive.name, async () =>
      writeDriveGpx(drive, await loadTrackPoints()),
    );
  }

  return { exportRoute, exportDrive };
}
