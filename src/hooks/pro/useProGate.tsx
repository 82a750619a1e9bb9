import { useNavigation } from '@react-navigation/native';

import { ProPromptSheet } from 'components/pro/ProPromptSheet';
import {
  hasFeature,
  type Limit,
  type ProFeature,
  type Tier,
} from 'domain/tiers/limits';
import { useAppSelector } from 'hooks/common/useAppStore';
import { useSheets } from 'hooks/common/useSheets';
import { selectTier } from 'store/slices/tierSlice';

export interface ProGate {
  tier: Tier;
  /** Names the limit that was met, and offers the plans on a screen above the current one. */
  showProPrompt(limit: Limit): Promise<void>;
  /** True when the tier includes `feature`. Otherwise shows the Pro prompt and returns false. */
  requireFeature(feature: ProFeature): boolean;
}

export function useProGate(): ProGate {
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const tier = useAppSelector(selectTier);

  async function showProPrompt(limit: Limit): Promise<void> {
    const isAccepted = await openSheet<boolean>((close) => (
      <ProPromptSheet limit={limit} onClose={close} />
    ));
    if (isAccepted) navigation.navigate('Upgrade');
  }

  function requireFeature(feature: ProFeature): boolean {
    const isAllowed = hasFeature(tier, feature);
    if (!isAllowed) void showProPrompt(feature);
    return isAllowed;
  }

  return { tier, showProPrompt, requireFeature };
}
