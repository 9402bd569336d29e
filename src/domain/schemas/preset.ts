import { z } from 'zod';
import { dateTimeSchema, idSchema, nameSchema } from './primitives';
import { soundSchema, timerMinSchema } from './sound';

export const folderSchema = z.object({
  id: idSchema,
  name: nameSchema,
  createdAt: dateTimeSchema,
});
export type Folder = z.infer<typeof folderSchema>;

export const presetSchema = z.object({
  id: idSchema,
  name: nameSchema,
  folderId: idSchema.nullable(),
  ...soundSchema.shape,
  timerMin: timerMinSchema,
  createdAt: dateTimeSchema,
});
export type Preset = z.infer<typeof presetSchema>;
