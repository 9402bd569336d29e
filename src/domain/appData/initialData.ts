import { createId, type RandomSource } from '../../utils/random';
import { SYSTEM_LOCALE } from '../language';
import { type AppData, appDataSchema } from '../schemas/appData';

export function createInitialData(now: Date, random: RandomSource): AppData {
  return appDataSchema.parse({
    profile: {
      id: createId(now, random),
      createdAt: now.toISOString(),
      intake: null,
      redFlagAcknowledged: false,
      locale: SYSTEM_LOCALE,
    },
    calibrations: [],
    presets: [],
    folders: [],
    sessions: [],
    programs: [],
    cbt: [],
    journal: [],
    relief: [],
    reminders: [],
  });
}
