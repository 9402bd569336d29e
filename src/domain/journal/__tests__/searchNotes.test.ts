import { createTestEntry } from '../../../../dev/testing/historyFixtures';
import { searchNotes } from '../searchNotes';

function isNoteFound(note: string, query: string): boolean {
  return (
    searchNotes([createTestEntry('2027-01-02', { note })], query).length > 0
  );
}

describe('searchNotes', () => {
  it.each([
    ['Rain helped', 'RAIN'],
    ['Rain helped', ' helped  rain '],
    ['Better (a bit)', '(a'],
    ['Quiet 🙂', '🙂'],
    ['耳鳴りがした', '耳鳴'],
  ])('finds %j by %j', (note, query) => {
    expect(isNoteFound(note, query)).toBe(true);
  });

  it.each([
    ['Café en été', 'cafe ete'],
    ['cafe', 'café'],
    ['Đêm qua ngủ được', 'dem ngu duoc'],
    ['أَرَق', 'ارق'],
    ['ਸ਼ੋਰ', 'ਸੋਰ'],
  ])('ignores the accents of %j and %j', (note, query) => {
    expect(isNoteFound(note, query)).toBe(true);
  });

  it.each(['rain wind', '.*', '\\'])('finds nothing for %j', query => {
    expect(isNoteFound('Rain helped', query)).toBe(false);
  });
});
