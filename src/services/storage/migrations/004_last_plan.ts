export const CREATE_LAST_PLAN: string[] = [
  `CREATE TABLE last_plan (
    part TEXT PRIMARY KEY CHECK (part IN ('form', 'generation')),
    json TEXT NOT NULL
  )`,
];
