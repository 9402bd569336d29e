import {
  migrateData,
  SCHEMA_VERSION,
  versionedDataSchema,
} from '../domain/appData/migrations';
import { type AppData, appDataSchema } from '../domain/schemas/appData';
import type { Logger } from '../services/Logger';
import type { Services } from '../services/Services';
import { MirroredStorage } from './MirroredStorage';
import type { Entries } from './storageInstance';
import { validateChanges } from './validateChanges';

export type StorageServices = Pick<Services, 'keyValueStores' | 'logger'>;

type LoadResult =
  | { status: 'loaded'; data: AppData; schemaVersion: number }
  | { status: 'empty' | 'corrupt' | 'newerVersion' };

/** Stores `AppData` as one JSON value per field, plus `schemaVersion`. */
export class AppDataStorage {
  private readonly storage: MirroredStorage;
  /** Null while storage is empty or holds an older version, so the next save writes every field. */
  private storedData: AppData | null = null;

  private readonly logger: Logger;

  constructor({ keyValueStores, logger }: StorageServices) {
    this.storage = new MirroredStorage(keyValueStores, logger);
    this.logger = logger;
  }

  /** Writes nothing unless the status is `loaded`. */
  loadData(): LoadResult {
    if (this.storage.isEmpty()) {
      return { status: 'empty' };
    }
    const result = this.storage.loadEntries(entries =>
      parseEntries(entries, this.logger),
    );
    if (result?.status === 'loaded') {
      this.storedData =
        result.schemaVersion === SCHEMA_VERSION ? result.data : null;
      this.storage.tryRepairMirror();
    }
    return result ?? { status: 'corrupt' };
  }

  /** Writes the fields of `data` whose reference differs from the stored data. */
  saveData(data: AppData): void {
    if (this.storedData === null) {
      this.replaceData(data);
      return;
    }
    const changes = getChangedFields(data, this.storedData);
    validateChanges(changes, this.storedData);
    this.storage.commitChanges(serializeFields(changes));
    this.storedData = data;
  }

  replaceData(data: AppData, validData: Partial<AppData> = {}): void {
    validateChanges(data, validData);
    this.storage.replaceEntries(
      serializeFields({ ...data, schemaVersion: SCHEMA_VERSION }),
    );
    this.storedData = data;
  }
}

function getChangedFields(
  data: AppData,
  storedData: Record<string, unknown>,
): Partial<AppData> {
  return Object.fromEntries(
    Object.entries(data).filter(([key, value]) => value !== storedData[key]),
  );
}

function serializeFields(fields: object): Entries {
  return Object.fromEntries(
    Object.entries(fields).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}

/** Returns null when a value is not JSON or fails its schema. */
function parseEntries(entries: Entries, logger: Logger): LoadResult | null {
  try {
    const schemaVersion = Number(entries.schemaVersion);
    // Checked first, because a newer version may encode its values differently.
    if (schemaVersion > SCHEMA_VERSION) {
      return { status: 'newerVersion' };
    }
    const fields = Object.fromEntries(
      Object.entries(entries).map(([key, text]) => [key, JSON.parse(text)]),
    );
    const data = appDataSchema.parse(
      migrateData(versionedDataSchema.parse(fields)),
    );
    return { status: 'loaded', data, schemaVersion };
  } catch (error) {
    logger.logError('storage.parse', error);
    return null;
  }
}
