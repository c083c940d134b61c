import type { RecordFields } from '../sync/change';
import { foldText } from './foldText';

/** `texts` hold the racer's words; `identifiers` hold ids such as `no_drive`, or lists of them. */
const SEARCHED_FIELDS = {
  weekend: { texts: ['weatherNotes', 'raceDayNotes', 'reviewNote'], identifiers: [] },
  session: { texts: ['label', 'conditions'], identifiers: ['type', 'trackState'] },
  setup: { texts: ['note'], identifiers: [] },
  adjustment: { texts: ['note'], identifiers: [] },
  feedback: { texts: ['text'], identifiers: ['entry', 'middle', 'exit'] },
};

/** The value of a record's `search_text` column; `null` keeps a record without text out of the partial indexes. */
export function buildSearchText(type: keyof typeof SEARCHED_FIELDS, data: RecordFields): string | null {
  const { texts, identifiers } = SEARCHED_FIELDS[type];
  const identifierWords = [...new Set(identifiers.flatMap((field) => data[field]))].join(' ').replaceAll('_', ' ');
  const name = data.kind === 'base' ? data.name : '';
  const text = [name, ...texts.map((field) => data[field]), identifierWords].join(' ').trim();
  return text === '' ? null : foldText(text);
}
