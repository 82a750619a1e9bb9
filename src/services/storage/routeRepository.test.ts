import { decodePolyline } from 'domain/geometry/polyline';

import {
  buildRoute,
  buildWindingLine,
} from '../../../test/builders/buildRoute';
import { createTestDatabase } from '../../../test/createTestDatabase';
import { createRouteRepository } from './routeRepository';

async function setUpRepository(routeCount = 0) {
  const { database, databaseFile } = createTestDatabase();
  const repository = createRouteRepository(database);
  for (let index = 0; index < routeCount; index++) {
    await repository.saveRoute(buildRoute({ id: `stored-${index}` }), 'pro');
  }
  return { repository, database, databaseFile };
}

describe('saving', () => {
  it('reads back every field', async () => {
    const { repository } = await setUpRepository();
    const line = buildWindingLine();
    const route = buildRoute({
      segments: [line.slice(0, 100), line.slice(200)],
      name: "Côte d'Azur 🏍️'); DROP TABLE routes; --",
      start: { lat: 46, lng: 10, label: 'Bormio' },
      via: [{ lat: 46.01, lng: 10 }],
      targetKm: 80,
      twist: 4,
      scenic: true,
      durationS: null,
      bumps: [{ lat: 46.02, lng: 10 }],
      viewpointNames: ['Stelvio'],
      roadId: 'stelvio',
    });
    await repository.saveRoute(route, 'free');
    expect(await repository.findRoute(route.id)).toEqual(route);
  });

  it.each([
    [9, 'free', 'saved', 10],
    [10, 'free', 'limitReached', 10],
    [11, 'free', 'limitReached', 11],
    [10, 'pro', 'saved', 11],
  ])(
    'with %i routes stored, a %s user gets "%s" and holds %i',
    async (storedCount, tier, expectedOutcome, expectedCount) => {
      const { repository } = await setUpRepository(storedCount);
      expect(await repository.saveRoute(buildRoute(), tier)).toBe(
        expectedOutcome,
      );
      expect(await repository.listRoutes()).toHaveLength(expectedCount);
    },
  );

  it('gives the last free slot to only one of two concurrent saves', async () => {
    const { repository } = await setUpRepository(9);
    const outcomes = await Promise.all([
      repository.saveRoute(buildRoute({ id: 'first' }), 'free'),
      repository.saveRoute(buildRoute({ id: 'second' }), 'free'),
    ]);
    expect(outcomes).toEqual(['saved', 'limitReached']);
  });

  it('recognizes a second save of a route, even at the limit, and keeps its new name', async () => {
    const { repository } = await setUpRepository(10);
    await repository.renameRoute('stored-0', 'Renamed');
    expect(
      await repository.saveRoute(buildRoute({ id: 'stored-0' }), 'free'),
    ).toBe('alreadySaved');
    expect((await repository.findRoute('stored-0')).name).toBe('Renamed');
  });

  it('adds bumps that arrive after the save', async () => {
    const { repository } = await setUpRepository(1);
    const bumps = [{ lat: 46.02, lng: 10 }];
    await repository.updateBumps('stored-0', bumps);
    expect(await repository.findRoute('stored-0')).toEqual(
      buildRoute({ id: 'stored-0', bumps }),
    );
  });

  it('rejects on a full disk and succeeds on a retry', async () => {
    const { repository, databaseFile } = await setUpRepository(1);
    databaseFile.controls.isDiskFull = true;
    await expect(repository.saveRoute(buildRoute(), 'free')).rejects.toThrow(
      'disk is full',
    );
    databaseFile.controls.isDiskFull = false;
    expect(await repository.saveRoute(buildRoute(), 'free')).toBe('saved');
  });

  it('refuses a route that it could not read back', async () => {
    const { repository } = await setUpRepository();
    await expect(
      repository.saveRoute(buildRoute({ distanceM: NaN }), 'free'),
    ).rejects.toThrow('distanceM');
  });
});

describe('reading', () => {
  it('lists the newest route first', async () => {
    const { repository } = await setUpRepository();
    for (const month of ['02', '03', '01']) {
      await repository.saveRoute(
        buildRoute({ id: month, createdAt: `2026-${month}-01T08:00:00.000Z` }),
        'free',
      );
    }
    const routes = await repository.listRoutes();
    expect(routes.map(({ id }) => id)).toEqual(['03', '02', '01']);
  });

  it('lists a thumbnail in place of the full line', async () => {
    const { repository } = await setUpRepository();
    await repository.saveRoute(
      buildRoute({ segments: [buildWindingLine(5000)] }),
      'free',
    );
    const [item] = await repository.listRoutes();
    expect(item).not.toHaveProperty('polyline');
    expect(decodePolyline(item.thumbnail.polyline)).toHaveLength(80);
  });

  it('returns null for an unknown id', async () => {
    const { repository } = await setUpRepository(1);
    expect(await repository.findRoute('unknown')).toBeNull();
  });

  it('rejects a damaged row, naming the field', async () => {
    const { repository, database } = await setUpRepository(1);
    await database.run(
      "UPDATE routes SET details = json_set(details, '$.start.lat', 465)",
    );
    await expect(repository.findRoute('stored-0')).rejects.toThrow('lat');
  });

  it('rejects a failed read instead of listing nothing', async () => {
    const { repository, databaseFile } = await setUpRepository(1);
    databaseFile.controls.isReadFailing = true;
    await expect(repository.listRoutes()).rejects.toThrow('disk I/O error');
  });
});

describe('deleting', () => {
  it('removes only that route', async () => {
    const { repository } = await setUpRepository(2);
    await repository.deleteRoute('stored-0');
    expect(await repository.listRoutes()).toMatchObject([{ id: 'stored-1' }]);
  });

  it('can be undone above the free limit', async () => {
    const { repository } = await setUpRepository(12);
    const route = await repository.findRoute('stored-3');
    await repository.restoreRoute(await repository.deleteRoute('stored-3'));
    expect(await repository.findRoute('stored-3')).toEqual(route);
  });

  it('removes a route whose details are damaged', async () => {
    const { repository, database } = await setUpRepository(1);
    await database.run("UPDATE routes SET details = '{'");
    await repository.deleteRoute('stored-0');
    expect(await repository.listRoutes()).toEqual([]);
  });
});
