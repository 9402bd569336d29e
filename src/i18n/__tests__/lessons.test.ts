import { getLesson } from '../../domain/programs/curriculum';
import { getDayNumbers } from '../../domain/programs/program';
import { PROGRAM_IDS } from '../../domain/schemas/program';
import { lessons } from '../locales/en/lessons.json';

const LESSON_IDS = PROGRAM_IDS.flatMap(programId =>
  getDayNumbers(programId).map(
    dayNumber => getLesson({ programId, dayNumber }).id,
  ),
);

describe('English lessons', () => {
  it('has one lesson for each program day, and no other', () => {
    expect(Object.keys(lessons)).toEqual(LESSON_IDS);
  });

  it.each(['title', 'text', 'task'] as const)(
    'gives each of the 38 days its own %s',
    field => {
      const values = LESSON_IDS.map(id => lessons[id][field]).filter(Boolean);

      expect(new Set(values).size).toBe(38);
    },
  );

  it.each(LESSON_IDS)('%s has 60 to 110 words', id => {
    const wordCount = lessons[id].text.split(/\s+/).length;

    expect(wordCount).toBeGreaterThanOrEqual(60);
    expect(wordCount).toBeLessThanOrEqual(110);
  });

  it.each(LESSON_IDS)('%s has two paragraphs', id => {
    expect(lessons[id].text.split('\n\n')).toHaveLength(2);
  });
});
