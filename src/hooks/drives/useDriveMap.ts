import { useTranslation } from 'react-i18next';

import type { AppMapProps, MapMarker } from 'components/map/AppMap';
import {
  computeCameraBox,
  createCurvatureLines,
  createDirectionArrows,
  createPointMarkers,
} from 'components/map/mapOverlays';
import type { Coordinate } from 'domain/geometry/coordinate';
import { useUnitFormatter } from 'hooks/common/useUnitFormatter';

import type { StoredDrive } from './useStoredDrive';

type DriveMap = AppMapProps & { markers: MapMarker[] };

/** The drive's line and pins; null when it has no position at all. */
export function useDriveMap(
  { drive, track, memories }: StoredDrive,
  onOpenMemory: (memoryId: string) => void,
): DriveMap | null {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const { segments } = track;
  const line = segments.flat();
  const positions: Coordinate[] = line.length > 0 ? line : memories;
  if (positions.length === 0) return null;

  const memoryMarkers = memories.map(
    ({ id, kind, lat, lng, distanceM }): MapMarker => ({
      id,
      kind,
      coordinate: { lat, lng },
      label: t('memories.pin', {
        kind: t(`memories.kinds.${kind}`),
        distance: formatDistance(distanceM, 1).text,
      }),
      onPress: () => onOpenMemory(id),
    }),
  );

  return {
    label: t('drives.detail.map', { name: drive.name }),
    contentKey: drive.id,
    cameraBox: computeCameraBox(positions),
    lines: createCurvatureLines(segments),
    markers: [
      ...createDirectionArrows(segments),
      ...createPointMarkers(
        { start: line.at(0) ?? null, finish: line.at(-1) ?? null },
        t,
      ),
      ...memoryMarkers,
    ],
  };
}
