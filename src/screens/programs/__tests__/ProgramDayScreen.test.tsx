import { screen } from '@testing-library/react-native';
import { createProgramProgress } from '../../../../dev/testing/createProgramProgress';
import type { TestOptions } from '../../../../dev/testing/createTestServices';
import { findRerenderedTexts } from '../../../../dev/testing/findRerenderedTexts';
import {
  openTab,
  pressAndroidBack,
  pressButton,
  runAndRender,
  typeText,
} from '../../../../dev/testing/interactions';
import { restartApp } from '../../../../dev/testing/renderApp';
import { renderRoutes } from '../../../../dev/testing/renderRoutes';
import { setDiskFull } from '../../../../dev/testing/storageServices';

const DAY_1_TITLE = /What you are hearing/;
const DAY_1_QUESTION = 'What would you like to do more easily?';

function createLessonRoute(dayNumber: number) {
  return {
    name: 'ProgramDay',
    params: { programId: 'habituation', dayNumber },
  } as const;
}

function renderLesson(dayNumber: number) {
  return renderLessonStack([dayNumber]);
}

/** The last of `dayNumbers` is on top. */
function renderLessonStack(dayNumbers: number[], data?: TestOptions['data']) {
  return renderRoutes(dayNumbers.map(createLessonRoute), {
    scenario: 'newSubscriber',
    data,
  });
}

describe('lesson content', () => {
  it('shows the key sentence', async () => {
    await renderLesson(1);

    expect(screen.getByText(/can learn to notice it less/)).toBeOnTheScreen();
  });

  it('names a cycle diagram with its steps in order', async () => {
    await renderLesson(2);

    expect(
      screen.getByRole('img', {
        name: 'A cycle that repeats · You hear it · It worries you · Your body tenses · You listen for it',
      }),
    ).toBeOnTheScreen();
  });

  it('names every urgent sign in the flare-up lesson', async () => {
    await renderLesson(20);
    const signs = [
      /weakness/,
      /vertigo/,
      /pulsing/i,
      /head injury/,
      /hearing dropped/,
      /suicide|ending your life/,
    ];

    expect(
      signs.filter(sign => screen.queryAllByText(sign).length === 0),
    ).toEqual([]);
  });
});

describe('a lesson answer', () => {
  it('returns in its field after an app restart', async () => {
    const { services } = await renderLesson(1);
    await typeText(DAY_1_QUESTION, 'Read in bed');

    await restartApp(services);
    await openTab('Programs');
    await pressButton(/Habituation/);
    await pressButton(DAY_1_TITLE);

    expect(screen.getByDisplayValue('Read in bed')).toBeOnTheScreen();
  });

  it('can be edited after its day is done', async () => {
    const { store } = await renderRoutes(
      [
        { name: 'Program', params: { programId: 'habituation' } },
        createLessonRoute(1),
      ],
      { scenario: 'newSubscriber' },
    );
    await typeText(DAY_1_QUESTION, 'Read');
    await pressButton('Mark done');
    await pressButton('Close');
    await pressButton(DAY_1_TITLE);
    await typeText(DAY_1_QUESTION, 'Read in bed');

    expect(store.getState().lessonAnswers).toMatchObject([
      { answer: 'Read in bed' },
    ]);
  });

  it('is typed without rendering the lesson text again', async () => {
    await renderLesson(1);

    const texts = await findRerenderedTexts(() =>
      typeText(DAY_1_QUESTION, 'R'),
    );

    expect(texts).not.toContain('Your brain can learn to notice it less.');
  });

  it('from day 1 shows on day 21', async () => {
    await renderLessonStack([21, 1]);
    await typeText(DAY_1_QUESTION, 'Read in bed');
    await pressButton('Back');

    expect(screen.getByText('Read in bed')).toBeOnTheScreen();
  });
});

describe('an answer typed on a full disk', () => {
  let app: Awaited<ReturnType<typeof renderRoutes>>;

  beforeEach(async () => {
    app = await renderLessonStack([4, 1]);
    setDiskFull(app.services, true);
    await typeText(DAY_1_QUESTION, 'Read in bed');
  });

  it('blocks leaving with a question', async () => {
    await pressButton('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it.each(['Try again', 'Mark done', 'Back'])(
    'is stored by %s once there is space',
    async buttonName => {
      setDiskFull(app.services, false);
      await pressButton(buttonName);

      expect(app.store.getState().lessonAnswers).toMatchObject([
        { answer: 'Read in bed' },
      ]);
    },
  );
});

describe('Mark done at 00:30, after lessons on the two evenings before', () => {
  let app: Awaited<ReturnType<typeof renderRoutes>>;

  beforeEach(async () => {
    const progress = createProgramProgress('habituation', [
      '2027-01-06',
      '2027-01-07',
    ]);
    app = await renderLessonStack([4, 3], { programs: [progress] });
    await runAndRender(() => app.services.clock.setNow('2027-01-09T00:30Z'));
    await pressButton('Mark done');
  });

  it('gives a streak of 3 when counted for yesterday', async () => {
    await pressButton('Count for yesterday');

    expect(screen.getByText('3-day streak')).toBeOnTheScreen();
  });

  it('leaves the next day open when counted for yesterday', async () => {
    await pressButton('Count for yesterday');
    await pressButton('Close');

    expect(screen.getByText('Habituation · Day 4 of 21')).toBeOnTheScreen();
    expect(screen.getByText('Mark done')).toBeOnTheScreen();
  });

  it('gives a streak of 1 when counted for today', async () => {
    await pressButton('Count for today');

    expect(screen.getByText('1-day streak')).toBeOnTheScreen();
  });

  it('marks nothing when the question is dismissed', async () => {
    await pressAndroidBack();

    expect(app.store.getState().programs[0]?.completedDays).toEqual([1, 2]);
  });
});

it('shows the program’s progress after Mark done', async () => {
  await renderLesson(1);
  await pressButton('Mark done');

  expect(screen.getByText('1 of 21 done')).toBeOnTheScreen();
});
