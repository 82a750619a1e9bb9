import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import type { Road } from 'domain/roads/road';
import { useAppDispatch } from 'hooks/common/useAppStore';
import { useServices } from 'hooks/common/useServices';
import { useProGate } from 'hooks/pro/useProGate';
import { generateFromPlan } from 'store/actions/generationActions';

export interface RouteGeneration {
  startGeneration(): Promise<void>;
  cancelGeneration(): void;
}

export function useRouteGeneration(road: Road | null): RouteGeneration {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { system } = useServices();
  const { showProPrompt } = useProGate();
  const controllerRef = useRef<AbortController | null>(null);

  async function startGeneration(): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    system.playHaptic();
    const attempt = await dispatch(generateFromPlan(road, controller.signal));
    if (controllerRef.current === controller) controllerRef.current = null;

    if (attempt.status === 'limited') await showProPrompt(attempt.limit);
    // A user who has moved to another screen finds the route on Plan later.
    if (attempt.status === 'succeeded' && navigation.isFocused())
      navigation.navigate('Preview');
  }

  function cancelGeneration(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
  }

  return { startGeneration, cancelGeneration };
}
