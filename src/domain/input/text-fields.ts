import { z } from 'zod';
import { isLocalDate } from '../dates/local-date';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, SUPPORTED_CENTURY_PATTERN } from '../model/limits';

const shortText = z.string().max(MAX_NAME_LENGTH, `Up to ${MAX_NAME_LENGTH} characters`);
const longText = z.string().max(MAX_NOTE_LENGTH, 'Up to 10,000 characters');

const isNotBlank = (text: string): boolean => text.trim() !== '';
const convertBlankToNull = (text: string): string | null => (isNotBlank(text) ? text : null);

export const nameSchema = shortText.refine(isNotBlank, 'Give the event a name');
export const noteTextSchema = longText.refine(isNotBlank, 'Write a few words');
export const optionalShortTextSchema = shortText.transform(convertBlankToNull);
export const optionalLongTextSchema = longText.transform(convertBlankToNull);
export const dateSchema = z
  .string()
  .refine(isLocalDate, { error: 'Choose a date', abort: true })
  .regex(SUPPORTED_CENTURY_PATTERN, { error: 'Choose a nearer date', abort: true });
