import { planFormSchema, type PlanForm } from 'domain/planning/planForm';
import type { Database } from 'services/interfaces/database';

/** The last plan holds locations, so it is kept in the encrypted database and not with the preferences. */
export interface PlanRepository {
  /** Null when none is stored. Rejects when the stored plan is invalid. */
  loadPlan(): Promise<PlanForm | null>;
  savePlan(form: PlanForm): Promise<void>;
}

export function createPlanRepository(database: Database): PlanRepository {
  return {
    async loadPlan() {
      const rows = await database.query<{ form_json: string }>(
        'SELECT form_json FROM last_plan',
      );
      return rows.length > 0
        ? planFormSchema.parse(JSON.parse(rows[0].form_json))
        : null;
    },
    savePlan: (form) =>
      database.run(
        'INSERT OR REPLACE INTO last_plan (id, form_json) VALUES (1, ?)',
        [JSON.stringify(form)],
      ),
  };
}
