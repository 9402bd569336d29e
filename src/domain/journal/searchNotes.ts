import type { JournalRecord } from './journalList';

/** What people omit when they type: Latin accents and tone marks, Arabic vowel marks and hamza, and the Gurmukhi nukta. */
const OPTIONAL_MARK = /[\u0300-\u036f\u064b-\u065f\u0a3c]/g;
const REGEXP_SYNTAX = /[$()*+.?[\\\]^{|}]/;

function createCharacterPattern(character: string): string {
  // Unicode does not decompose the Vietnamese đ.
  return character === 'd' || character === 'đ'
    ? '[dđ]'
    : character.replace(REGEXP_SYNTAX, '\\$&');
}

/** The pattern skips the marks of NFD text, which is much faster than removing them from every note. */
function createWordPattern(word: string): RegExp {
  const baseWord = word
    .toLowerCase()
    .normalize('NFD')
    .replace(OPTIONAL_MARK, '');
  return new RegExp(
    [...baseWord].map(createCharacterPattern).join(`${OPTIONAL_MARK.source}*`),
    'i',
  );
}

/** Returns the records whose note contains every word of `query`, ignoring case and accents. */
export function searchNotes(
  records: readonly JournalRecord[],
  query: string,
): JournalRecord[] {
  const wordPatterns = query.trim().split(/\s+/).map(createWordPattern);
  return records.filter(({ note }) => {
    const decomposedNote = note.normalize('NFD');
    return wordPatterns.every(pattern => pattern.test(decomposedNote));
  });
}
