import { z } from 'zod';
import { toLocalDate } from '../../utils/localDate';
import {
  migrateData,
  SCHEMA_VERSION,
  versionedDataSchema,
} from '../appData/migrations';
import { mapRecords, type RawData } from '../appData/rawData';
import { dateTimeSchema } from '../schemas/primitives';
import type { Backup } from './backup';
import { BackupError } from './BackupError';
import { normalizeUserData } from './normalizeUserData';
import { parseUserData } from './parseUserData';

/** The fields that identify a backup of any version. */
const headerSchema = versionedDataSchema.extend({
  exportedAt: z.string(),
  profile: z.looseObject({}),
});

/** Throws `BackupError` unless the whole of `text` is valid. */
export function parseBackup(text: string): Backup {
  // `trim` also removes a byte-order mark.
  const { data: file } = headerSchema.safeParse(parseJson(text.trim()));
  if (file === undefined) {
    throw new BackupError('notBackup');
  }
  if (file.schemaVersion > SCHEMA_VERSION) {
    throw new BackupError('newerVersion');
  }
  const { data: exportedAt } = dateTimeSchema.safeParse(file.exportedAt);
  if (exportedAt === undefined) {
    throw new BackupError('malformed');
  }
  const userData = parseUserData(addBinauralVolumes(migrateData(file)));
  return {
    exportedAt,
    userData: normalizeUserData(userData, toLocalDate(new Date(exportedAt))),
  };
}

function parseJson(text: string): unknown {
  if (text === '') {
    throw new BackupError('empty');
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    if (!(error instanceof SyntaxError)) {
      throw error;
    }
    throw new BackupError(text.startsWith('{') ? 'malformed' : 'notBackup');
  }
}

/** A file may omit `binauralVolume`. A fixed default could be louder than the preset's noise. */
function addBinauralVolumes(data: RawData): RawData {
  return {
    ...data,
    presets: mapRecords(data.presets, preset => ({
      binauralVolume: preset.volume,
      ...preset,
    })),
  };
}
