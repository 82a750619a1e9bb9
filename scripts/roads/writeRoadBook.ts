import { writeFile } from 'node:fs/promises';

import type { Road } from 'domain/roads/road';

import { buildOutlineRoads } from './outlineRoad';
import { CHECK_SOURCES, readPackSources, type PackSource } from './packSource';
import { routeRoad } from './routeRoad';

export interface RoadBookOptions {
  sourceDirectory: string;
  outputPath: string;
  /** A Valhalla address. With an empty string, every road is an outline. */
  routerUrl: string;
  log(message: string): void;
}

function formatCheckCounts(packs: readonly PackSource[]): string {
  const landmarks = packs.flatMap(({ roads }) =>
    roads.flatMap((road) => road.landmarks),
  );
  const counts = CHECK_SOURCES.map(
    (source) =>
      `${source} ${landmarks.filter(({ checkedAgainst }) => checkedAgainst === source).length}`,
  );
  return `${landmarks.length} landmarks, checked against: ${counts.join(', ')}`;
}

/** Writes the roads of every pack as JSON. After any failure `outputPath` is unchanged. */
export async function writeRoadBook({
  sourceDirectory,
  outputPath,
  routerUrl,
  log,
}: RoadBookOptions): Promise<void> {
  const packs = readPackSources(sourceDirectory);
  const roads: Road[] = [];
  for (const outline of buildOutlineRoads(packs)) {
    if (routerUrl) {
      const { road, summary } = await routeRoad(outline, {
        baseUrl: routerUrl,
      });
      log(`${road.id}: ${summary}`);
      roads.push(road);
    } else {
      roads.push(outline);
    }
  }

  // One road per line keeps diffs short.
  const lines = roads.map((road) => JSON.stringify(road));
  await writeFile(outputPath, `[\n${lines.join(',\n')}\n]\n`);

  const routedRoads = roads.filter(({ lineKind }) => lineKind === 'routed');
  log(formatCheckCounts(packs));
  log(
    `Wrote ${roads.length} roads (${routedRoads.length} routed) to ${outputPath}`,
  );
}
