import type { PrivacyZoneOffset } from 'domain/sharing/privacyZone';
import type { Database } from 'services/interfaces/database';

/** SQLite's random() is a cryptographic generator, unlike Math.random. */
const RANDOM_FRACTION = '(random() & 0xffffff) / 16777216.0';

/** Draws the offset on first use, and returns the same one from then on. */
export async function loadPrivacyZoneOffset(
  database: Database,
): Promise<PrivacyZoneOffset> {
  await database.run(
    `INSERT OR IGNORE INTO privacy_zone_offset VALUES (1, ${RANDOM_FRACTION}, ${RANDOM_FRACTION})`,
  );
  const [offset] = await database.query<PrivacyZoneOffset>(
    'SELECT bearing_fraction AS bearingFraction, area_fraction AS areaFraction FROM privacy_zone_offset',
  );
  return offset;
}
