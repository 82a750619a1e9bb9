export const CREATE_LAST_PLAN: string[] = [
  `CREATE TABLE last_plan (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    form_json TEXT NOT NULL
  )`,
];
