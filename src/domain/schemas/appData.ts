import { z } from 'zod';
import { earCalibrationSchema } from './calibration';
import { cbtRecordSchema, exerciseDraftsSchema } from './cbt';
import { entitlementSchema } from './entitlement';
import { intakeDraftSchema } from './intake';
import { journalDraftSchema, journalEntrySchema } from './journal';
import { planStepSchema } from './plan';
import { folderSchema, presetSchema } from './preset';
import { dateTimeSchema, nameSchema } from './primitives';
import { profileSchema } from './profile';
import {
  flareUpPlanSchema,
  lessonAnswerSchema,
  programProgressSchema,
} from './program';
import { reliefScoreSchema } from './relief';
import { reminderSchema } from './reminder';
import { sessionSchema } from './session';
import { settingsSchema } from './settings';
import { musicPositionSchema, songSchema } from './song';
import { visitQuestionsSchema } from './visitQuestions';

/**
 * The data that a backup holds. The collections that grow with use are
 * compiled, because every launch validates all their records.
 */
export const userDataSchema = z.object({
  profile: profileSchema,
  calibrations: z.array(earCalibrationSchema),
  presets: z.array(presetSchema),
  folders: z.array(folderSchema),
  /** Finished sessions, ascending by `startedAt`. */
  sessions: z.compile(z.array(sessionSchema)),
  programs: z.array(programProgressSchema),
  /** Ascending by `createdAt`. */
  cbt: z.compile(z.array(cbtRecordSchema)),
  /** Ascending by `date`. */
  journal: z.compile(z.array(journalEntrySchema)),
  relief: z.array(reliefScoreSchema),
  reminders: z.array(reminderSchema),
  plan: z.array(planStepSchema).default([]),
  lessonAnswers: z.array(lessonAnswerSchema).default([]),
  flareUpPlan: flareUpPlanSchema.nullable().default(null),
  /** The user's own tags that the journal form offers. */
  journalTagNames: z.array(nameSchema).default([]),
  visitQuestions: visitQuestionsSchema.default([]),
  settings: settingsSchema.prefault({}),
});
export type UserData = z.infer<typeof userDataSchema>;

/** The data that stays on this phone. */
export const deviceDataSchema = z.object({
  entitlement: entitlementSchema.prefault({}),
  activeSession: sessionSchema.nullable().default(null),
  intakeDraft: intakeDraftSchema.default({}),
  journalDrafts: z.array(journalDraftSchema).default([]),
  exerciseDrafts: exerciseDraftsSchema.default({}),
  /** The playlist, in its order. */
  songs: z.array(songSchema).default([]),
  musicPosition: musicPositionSchema.nullable().default(null),
  /** The last checkpoint of a playing sound. A value at launch means that the process was ended. */
  lastPlayingAt: dateTimeSchema.nullable().default(null),
  /** When the store reported a purchase as pending. Null once it is paid. */
  pendingPurchaseAt: dateTimeSchema.nullable().default(null),
  lastBackupAt: dateTimeSchema.nullable().default(null),
});

/** Everything that is stored. Each field is one storage key. */
export const appDataSchema = userDataSchema.extend(deviceDataSchema.shape);
export type AppData = z.infer<typeof appDataSchema>;
