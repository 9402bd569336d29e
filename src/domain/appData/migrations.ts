import { z } from 'zod';
import { migrateToVersion2 } from './migrateToVersion2';
import type { RawData } from './rawData';

type Migration = (data: RawData) => RawData;

/**
 * The migration at index `n` converts version `n + 1` to version `n + 2`. Each
 * one runs on stored data and on backups, which lack the device fields.
 */
const MIGRATIONS: readonly Migration[] = [migrateToVersion2];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

/** Data of any version, before migration. */
export const versionedDataSchema = z.looseObject({
  schemaVersion: z.int().min(1),
});

/** Converts `data` to the newest version. The result still needs validation. */
export function migrateData(
  data: z.infer<typeof versionedDataSchema>,
  migrations = MIGRATIONS,
): RawData {
  return migrations
    .slice(data.schemaVersion - 1)
    .reduce<RawData>((result, migrate) => migrate(result), data);
}
