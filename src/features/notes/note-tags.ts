import { NOTE_TAGS, type NoteTag } from '../../domain/model/recovery-note';
import { capitalizeText } from '../../domain/text/format-quantity';
import type { IconName } from '../../ui/icons';

export function getTagIcon(tag: NoteTag | null): IconName {
  return tag === null || tag === 'other' ? 'notes' : tag;
}

export const TAG_OPTIONS = NOTE_TAGS.map((tag) => ({
  value: tag,
  label: capitalizeText(tag),
  icon: getTagIcon(tag),
}));
