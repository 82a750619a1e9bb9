import type { i18n as I18n } from 'i18next';

import { createI18n } from 'i18n/createI18n';

import type { AppAdapters } from './interfaces/appAdapters';
import { createRecorder } from './recording/recorder';
import type { Recorder } from './recording/recorderTypes';
import { createDatabase, type ManagedDatabase } from './storage/database';
import {
  createDriveRepository,
  type DriveRepository,
} from './storage/driveRepository';
import {
  createMemoryRepository,
  type MemoryRepository,
} from './storage/memoryRepository';
import {
  createPlanRepository,
  type PlanRepository,
} from './storage/planRepository';
import { createPreferences, type Preferences } from './storage/preferences';
import {
  createRouteRepository,
  type RouteRepository,
} from './storage/routeRepository';

export interface Services extends AppAdapters {
  database: ManagedDatabase;
  driveRepository: DriveRepository;
  i18n: I18n;
  memoryRepository: MemoryRepository;
  planRepository: PlanRepository;
  preferences: Preferences;
  recorder: Recorder;
  routeRepository: RouteRepository;
}

/** Synchronous, and does no I/O: the location task must be defined before the bundle finishes loading. */
export function createServices(adapters: AppAdapters): Services {
  const dependencies = {
    ...adapters,
    database: createDatabase(adapters),
    i18n: createI18n(),
    preferences: createPreferences(
      adapters.keyValueStore,
      adapters.system.regionCode,
    ),
  };
  return {
    ...dependencies,
    driveRepository: createDriveRepository(dependencies.database),
    memoryRepository: createMemoryRepository(dependencies),
    planRepository: createPlanRepository(dependencies.database),
    recorder: createRecorder(dependencies),
    routeRepository: createRouteRepository(dependencies.database),
  };
}
