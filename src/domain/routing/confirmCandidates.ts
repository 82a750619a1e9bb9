import { assessPath, selectDistinct, type Candidate } from './candidate';
import type { ComposedPath } from './composePaths';
import { confirmPath, findSpurlessPath } from './confirmPath';
import type { SearchContext } from './searchContext';

/** A confirmed path whose cost exceeds the composed one's by more than this has strayed from it. */
const MAX_COST_INCREASE = 0.1;

export async function confirmCandidates(
  context: SearchContext,
  composedPaths: readonly ComposedPath[],
): Promise<Candidate[]> {
  const { session, plan } = context;
  const candidates: Candidate[] = [];
  const confirmAndRepair = async (composed: ComposedPath): Promise<boolean> => {
    const path = await confirmPath(session, composed);
    if (!path) return false;
    const candidate = assessPath(context, path);
    candidates.push(candidate);
    if (candidate.cost <= composed.cost + MAX_COST_INCREASE) return true;
    const spurlessPath = findSpurlessPath(path);
    const repairedPath =
      spurlessPath && (await confirmPath(session, spurlessPath));
    if (!repairedPath) return false;
    const repaired = assessPath(context, repairedPath);
    candidates.push(repaired);
    return repaired.cost <= composed.cost + MAX_COST_INCREASE;
  };

  const firstPaths = selectDistinct(composedPaths, plan.fewerBumps ? 6 : 3);
  await Promise.all(firstPaths.map(confirmAndRepair));
  for (const composed of composedPaths) {
    const isPromising = candidates.every(
      ({ cost, isOnTarget }) =>
        !isOnTarget || cost > composed.cost + MAX_COST_INCREASE,
    );
    if (isPromising && !firstPaths.includes(composed))
      await confirmAndRepair(composed);
  }
  return candidates;
}
