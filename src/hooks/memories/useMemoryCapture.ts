import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast } from 'components/feedback/toasts';
import type { Coordinate } from 'domain/geometry/coordinate';
import type { MemoryPin } from 'domain/memories/memory';
import { getRemainingQuota } from 'domain/tiers/limits';
import { useServices } from 'hooks/common/useServices';
import { useSingleFlight } from 'hooks/common/useSingleFlight';
import { useProGate } from 'hooks/pro/useProGate';

interface MemoryRequest {
  driveId: string;
  position: Coordinate;
  /** From the start of the drive. */
  distanceM: number;
  /** When the drive passed `position`, in epoch milliseconds. Defaults to now. */
  timeMs?: number;
}

interface MemoryCapture {
  /** Opens Add memory, or the Pro prompt when the free limit is reached. */
  addMemory(request: MemoryRequest): Promise<void>;
}

export function useMemoryCapture(): MemoryCapture {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock, memoryRepository } = useServices();
  const { tier, showProPrompt } = useProGate();

  async function openAddMemory({
    driveId,
    position,
    distanceM,
    timeMs,
  }: MemoryRequest): Promise<void> {
    const pin: MemoryPin = {
      driveId,
      lat: position.lat,
      lng: position.lng,
      t: new Date(timeMs ?? clock.getTime()).toISOString(),
      distanceM,
    };
    const memoryCount = await memoryRepository.countMemories();
    if (getRemainingQuota(tier, 'memories', memoryCount) === 0) {
      return showProPrompt('memories');
    }
    await memoryRepository.savePendingPin(pin);
    navigation.navigate('AddMemory', { pin });
  }

  const [addMemory] = useSingleFlight((request: MemoryRequest) =>
    openAddMemory(request).catch(() =>
      showToast({ tone: 'error', message: t('memories.add.startFailed') }),
    ),
  );

  return { addMemory };
}
