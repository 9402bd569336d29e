import { screen } from '@testing-library/react-native';
import { SAMPLE_INTAKE } from '../../../../dev/scenarios/createScenarioData';
import {
  pressButton,
  runAndRender,
} from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { Intake } from '../../../domain/schemas/intake';
import { completeIntake } from '../../../state/intakeActions';

const FLAGS = 'Book a visit soon, and mention';
const GENERAL = 'Book a visit soon if';
const TWO_WEEKS = 'Be seen within 2 weeks if';
const TODAY = 'Get care today if';
const EMERGENCY = 'Get emergency help now if';
const SUICIDE = 'If you have thoughts of suicide';

async function openAdvice(answers: Partial<Intake>) {
  const app = await renderApp();
  await runAndRender(() =>
    completeIntake(app, { ...SAMPLE_INTAKE, ...answers }),
  );
  await pressButton('Help');
  await pressButton('When to see a doctor');
}

describe('DoctorAdvice', () => {
  it.each<[Partial<Intake>, string[]]>([
    [{}, [EMERGENCY, TODAY, TWO_WEEKS, SUICIDE, GENERAL]],
    [
      { suddenOnset: true, hearingLoss: true, duration: 'under3Months' },
      [TODAY, TWO_WEEKS, FLAGS, EMERGENCY, SUICIDE, GENERAL],
    ],
    [
      { suddenOnset: true, dizziness: true, duration: 'under3Months' },
      [EMERGENCY, FLAGS, TODAY, TWO_WEEKS, SUICIDE, GENERAL],
    ],
    [
      { suddenOnset: true, dizziness: true, duration: 'overOneYear' },
      [FLAGS, EMERGENCY, TODAY, TWO_WEEKS, SUICIDE, GENERAL],
    ],
  ])(
    'orders its sections for the answers %j',
    async (answers, expectedHeadings) => {
      await openAdvice(answers);

      const [, ...sectionHeadings] = screen.getAllByRole('heading');
      expect(sectionHeadings.map(heading => heading.props.children)).toEqual(
        expectedHeadings,
      );
    },
  );

  it('reassures a user whose answers point to no tier', async () => {
    await openAdvice({ duration: 'under3Months' });

    expect(screen.getByText(/seldom serious/)).toBeOnTheScreen();
  });

  it('does not reassure a user whose answers point to a tier', async () => {
    await openAdvice({ suddenOnset: true, dizziness: true });

    expect(screen.queryByText(/seldom serious/)).not.toBeOnTheScreen();
  });

  it('leads from thoughts of suicide to the helpline', async () => {
    await openAdvice({});

    await pressButton('Talk to someone');

    expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
  });
});
