import { z } from 'zod';

import type { Generation } from 'domain/planning/generation';
import { planFormSchema, type PlanForm } from 'domain/planning/planForm';
import { COMPASS_DIRECTIONS } from 'domain/routing/routePlan';
import type { Database } from 'services/interfaces/database';

import { routeSchema } from './routeRows';

const generationSchema: z.ZodType<Generation> = z.object({
  outcome: z.enum(['onTarget', 'directRouteLonger', 'outsideTarget']),
  targetKm: z.number(),
  options: z.array(
    z.object({
      kind: z.enum([
        'bestMatch',
        'fewestBumps',
        'twistiest',
        'shortest',
        'alternative',
      ]),
      direction: z.enum(COMPASS_DIRECTIONS),
      route: routeSchema,
    }),
  ),
  selectedIndex: z.int().nonnegative(),
});

/**
 * The last form and its last result. They hold locations, so they are kept in the encrypted database and
 * not with the preferences. A load resolves with null when nothing is stored, and rejects for an invalid value.
 */
export interface PlanRepository {
  loadForm(): Promise<PlanForm | null>;
  saveForm(form: PlanForm): Promise<void>;
  loadGeneration(): Promise<Generation | null>;
  saveGeneration(generation: Generation): Promise<void>;
}

type PlanPart = 'form' | 'generation';

export function createPlanRepository(database: Database): PlanRepository {
  async function loadPart<Value>(
    part: PlanPart,
    schema: z.ZodType<Value>,
  ): Promise<Value | null> {
    const rows = await database.query<{ json: string }>(
      'SELECT json FROM last_plan WHERE part = ?',
      [part],
    );
    return rows.length > 0 ? schema.parse(JSON.parse(rows[0].json)) : null;
  }

  function savePart(part: PlanPart, value: unknown): Promise<void> {
    return database.run(
      'INSERT OR REPLACE INTO last_plan (part, json) VALUES (?, ?)',
      [part, JSON.stringify(value)],
    );
  }

  return {
    loadForm: () => loadPart('form', planFormSchema),
    saveForm: (form) => savePart('form', form),
    loadGeneration: () => loadPart('generation', generationSchema),
    saveGeneration: (generation) => savePart('generation', generation),
  };
}
