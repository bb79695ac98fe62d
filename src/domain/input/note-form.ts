import { z } from 'zod';
import { NOTE_TAGS } from '../model/recovery-note';
import { dateSchema, noteTextSchema } from './text-fields';

export const noteSchema = z.object({
  date: dateSchema,
  tag: z.enum(NOTE_TAGS).nullable(),
  text: noteTextSchema,
});
