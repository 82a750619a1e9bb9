import type { Coordinate } from 'domain/geometry/coordinate';
import type { Route } from 'domain/routes/route';
import { getRemainingQuota, type Tier } from 'domain/tiers/limits';
import type { Database, SqlExecutor } from 'services/interfaces/database';

import {
  createRouteRow,
  parseRouteListRow,
  parseRouteRow,
  type RouteListItem,
  type RouteListRow,
  type RouteRow,
} from './routeRows';

export type SaveOutcome = 'saved' | 'alreadySaved' | 'limitReached';

export interface RouteRepository {
  /** Newest first, with thumbnails in place of full lines. */
  listRoutes(): Promise<RouteListItem[]>;
  findRoute(id: string): Promise<Route | null>;
  /** Leaves a stored route with the same id as it is. */
  saveRoute(route: Route, tier: Tier): Promise<SaveOutcome>;
  renameRoute(id: string, name: string): Promise<void>;
  /** Completes a route that was saved before its bump lookup returned. Does nothing for an unknown id. */
  updateBumps(id: string, bumps: Coordinate[]): Promise<void>;
  /** Returns the row for `restoreRoute`, or null when no route has this id. */
  deleteRoute(id: string): Promise<RouteRow | null>;
  /** Undoes a deletion whatever the tier, because a downgraded user may hold more routes than the limit. */
  restoreRoute(row: RouteRow): Promise<void>;
}

async function selectRow(
  executor: SqlExecutor,
  id: string,
): Promise<RouteRow | null> {
  const rows = await executor.query<RouteRow>(
    'SELECT * FROM routes WHERE id = ?',
    [id],
  );
  return rows.at(0) ?? null;
}

function insertRow(executor: SqlExecutor, row: RouteRow): Promise<void> {
  return executor.run(
    `INSERT INTO routes (id, name, created_at, source, distance_m, duration_s, thumbnail, details, polyline)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO NOTHING`,
    [
      row.id,
      row.name,
      row.created_at,
      row.source,
      row.distance_m,
      row.duration_s,
      row.thumbnail,
      row.details,
      row.polyline,
    ],
  );
}

export function createRouteRepository(database: Database): RouteRepository {
  return {
    async listRoutes() {
      const rows = await database.query<RouteListRow>(
        `SELECT id, name, created_at, source, distance_m, duration_s, thumbnail
         FROM routes ORDER BY created_at DESC, rowid DESC`,
      );
      return rows.map(parseRouteListRow);
    },

    async findRoute(id) {
      const row = await selectRow(database, id);
      return row && parseRouteRow(row);
    },

    async saveRoute(route, tier) {
      const row = createRouteRow(route);
      return database.runTransaction(async (transaction) => {
        const [{ routeCount, matchCount }] = await transaction.query<{
          routeCount: number;
          matchCount: number;
        }>(
          'SELECT count(*) AS routeCount, total(id = ?) AS matchCount FROM routes',
          [route.id],
        );
        if (matchCount > 0) return 'alreadySaved';
        if (getRemainingQuota(tier, 'savedRoutes', routeCount) === 0) {
          return 'limitReached';
        }
        await insertRow(transaction, row);
        return 'saved';
      });
    },

    renameRoute: (id, name) =>
      database.run('UPDATE routes SET name = ? WHERE id = ?', [name, id]),

    updateBumps: (id, bumps) =>
      database.run(
        "UPDATE routes SET details = json_set(details, '$.bumps', json(?)) WHERE id = ?",
        [JSON.stringify(bumps), id],
      ),

    deleteRoute: (id) =>
      database.runTransaction(async (transaction) => {
        const row = await selectRow(transaction, id);
        await transaction.run('DELETE FROM routes WHERE id = ?', [id]);
        return row;
      }),

    restoreRoute: (row) => insertRow(database, row),
  };
}
