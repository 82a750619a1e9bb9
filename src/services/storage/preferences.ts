import {
  createDefaultSettings,
  parseSettings,
  type Settings,
} from 'domain/settings/settings';
import { entitlementSchema, type Entitlement } from 'domain/tiers/entitlement';
import { usageSchema, type Usage } from 'domain/tiers/usage';
import type { KeyValueStore } from 'services/interfaces/keyValueStore';

export interface StoredPreferences {
  settings: Settings;
  entitlement: Entitlement | null;
  usage: Usage | null;
}

export interface Preferences {
  defaultSettings: Settings;
  /** Invalid stored values fall back to their defaults. A failed read rejects. */
  load(): Promise<StoredPreferences>;
  save<Key extends keyof StoredPreferences>(
    key: Key,
    value: StoredPreferences[Key],
  ): Promise<void>;
}

export function createPreferences(
  store: KeyValueStore,
  regionCode: string | null,
): Preferences {
  const defaultSettings = createDefaultSettings(regionCode);

  async function readJson(key: keyof StoredPreferences): Promise<unknown> {
    const json = await store.getItem(key);
    try {
      return JSON.parse(json ?? 'null');
    } catch (error) {
      console.warn(
        `Stored value "${key}" is not valid JSON; using its default`,
        error,
      );
      return null;
    }
  }

  return {
    defaultSettings,
    async load() {
      const [settings, entitlement, usage] = await Promise.all([
        readJson('settings'),
        readJson('entitlement'),
        readJson('usage'),
      ]);
      return {
        settings: parseSettings(settings, defaultSettings),
        entitlement: entitlementSchema
          .nullable()
          .catch(null)
          .parse(entitlement),
        usage: usageSchema.nullable().catch(null).parse(usage),
      };
    },
    save: (key, value) => store.setItem(key, JSON.stringify(value)),
  };
}
