import {
  createUnitFormatter,
  type UnitFormatter,
} from 'domain/units/unitFormatter';

import { useAppSelector } from './useAppStore';

export function useUnitFormatter(): UnitFormatter {
  const distUnit = useAppSelector((state) => state.settings.distUnit);
  const speedUnit = useAppSelector((state) => state.settings.speedUnit);
  return createUnitFormatter({ distUnit, speedUnit });
}
