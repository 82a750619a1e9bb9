import { CREATE_ROUTES } from './001_routes';
import { CREATE_DRIVES } from './002_drives';
import { CREATE_MEMORIES } from './003_memories';
import { CREATE_LAST_PLAN } from './004_last_plan';

/** The entry at index N takes the schema from version N to N + 1. Append; never edit a released entry. */
export const MIGRATIONS: readonly (readonly string[])[] = [
  CREATE_ROUTES,
  CREATE_DRIVES,
  CREATE_MEMORIES,
  CREATE_LAST_PLAN,
];
