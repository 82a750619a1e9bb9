import { createTestDatabase } from '../../../test/createTestDatabase';
import { createDatabase } from './database';
import { loadPrivacyZoneOffset } from './privacyZoneOffset';

it('keeps the offset across launches', async () => {
  const { database, ...dependencies } = createTestDatabase();
  const offset = await loadPrivacyZoneOffset(database);
  expect(await loadPrivacyZoneOffset(createDatabase(dependencies))).toEqual(
    offset,
  );
});

it('draws a different offset on each device', async () => {
  const first = await loadPrivacyZoneOffset(createTestDatabase().database);
  const second = await loadPrivacyZoneOffset(createTestDatabase().database);
  expect(first).not.toEqual(second);
});

it('draws fractions from 0 up to 1', async () => {
  const offset = await loadPrivacyZoneOffset(createTestDatabase().database);
  expect(Object.values(offset).map(Math.floor)).toEqual([0, 0]);
});
