import { z } from 'zod';
import { RACE_RATINGS } from '../model/event';
import { optionalShortTextSchema } from './text-fields';

export const reviewSchema = z.object({
  resultText: optionalShortTextSchema,
  raceRating: z.enum(RACE_RATINGS).nullable(),
});

export type ReviewFormValues = z.input<typeof reviewSchema>;
export type ReviewDraft = z.output<typeof reviewSchema>;
