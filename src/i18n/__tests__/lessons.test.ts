import { getLesson, hasQuestion } from '../../domain/programs/curriculum';
import { getDayNumbers } from '../../domain/programs/program';
import { PROGRAM_IDS, type ProgramId } from '../../domain/schemas/program';
import { lessons } from '../locales/en/lessons.json';

const LESSONS = PROGRAM_IDS.flatMap(listLessons);
const LESSON_IDS = LESSONS.map(({ id }) => id);

function listLessons(programId: ProgramId) {
  return getDayNumbers(programId).map(dayNumber =>
    getLesson({ programId, dayNumber }),
  );
}

it.each(PROGRAM_IDS)('%s has a journal task', programId => {
  expect(listLessons(programId).map(({ task }) => task.kind)).toContain(
    'journal',
  );
});

describe('English lessons', () => {
  it('has one lesson for each program day, and no other', () => {
    expect(Object.keys(lessons)).toEqual(LESSON_IDS);
  });

  it.each(['title', 'text', 'keySentence', 'task'] as const)(
    'gives each of the 38 days its own %s',
    field => {
      const values = LESSON_IDS.map(id => lessons[id][field]).filter(Boolean);

      expect(new Set(values).size).toBe(38);
    },
  );

  it('has a question for exactly the lessons with an answer field', () => {
    expect(LESSONS.filter(({ id }) => 'question' in lessons[id])).toEqual(
      LESSONS.filter(hasQuestion),
    );
  });

  it('mentions the journal in exactly the tasks that open it', () => {
    expect(
      LESSONS.filter(({ id }) => lessons[id].task.includes('journal')),
    ).toEqual(LESSONS.filter(({ task }) => task.kind === 'journal'));
  });

  it.each(LESSON_IDS)('%s has 60 to 110 words', id => {
    const wordCount = lessons[id].text.split(/\s+/).length;

    expect(wordCount).toBeGreaterThanOrEqual(60);
    expect(wordCount).toBeLessThanOrEqual(110);
  });

  it.each(LESSON_IDS)('%s has two paragraphs', id => {
    expect(lessons[id].text.split('\n\n')).toHaveLength(2);
  });
});
