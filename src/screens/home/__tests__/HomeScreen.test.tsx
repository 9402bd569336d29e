import { screen, within } from '@testing-library/react-native';
import { SAMPLE_INTAKE } from '../../../../dev/scenarios/createScenarioData';
import {
  openMoreItem,
  pressButton,
  runAndRender,
} from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  createPlan,
  isPremiumPlanStep,
  markPlanStepDone,
} from '../../../domain/intake/plan';

describe('HomeScreen', () => {
  it.each([
    ['2027-01-09T03:00:00Z', 'Rest easy'],
    ['2027-01-09T08:00:00Z', 'Good morning'],
    ['2027-01-09T12:00:00Z', 'Good afternoon'],
    ['2027-01-09T18:00:00Z', 'Good evening'],
  ])('at %s greets with "%s"', async (dateTime, name) => {
    const { services } = await renderApp();

    await runAndRender(() => services.clock.setNow(dateTime));

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('suggests the first unfinished plan step', async () => {
    const plan = markPlanStepDone(createPlan(SAMPLE_INTAKE), 'tune');
    await renderApp({ data: { plan } });

    expect(
      screen.getByRole('button', { name: 'Try Sleep Mode' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['free', /Sleep Mode/],
    ['premium', /Quick Relief/],
  ] as const)('gives a %s user %s first', async (scenario, expectedText) => {
    await renderApp({ scenario });

    const [firstCard] = screen.getAllByRole('button', {
      name: /^(Sleep Mode|Quick Relief)$/,
    });
    expect(firstCard).toHaveTextContent(expectedText);
  });

  it('suggests a new program to a subscriber after the plan', async () => {
    await renderApp({ scenario: 'newSubscriber', data: { plan: [] } });

    await pressButton('Next: Sleep reset');

    expect(
      screen.getByRole('heading', { name: 'Sleep reset' }),
    ).toBeOnTheScreen();
  });

  it('suggests the active program’s next day after the plan', async () => {
    await renderApp({ scenario: 'premium', data: { plan: [] } });

    expect(
      screen.getByRole('button', { name: 'Focus, day 4' }),
    ).toBeOnTheScreen();
  });

  it('shows the current streak', async () => {
    await renderApp({ scenario: 'premium' });

    expect(
      screen.getByRole('button', { name: 'Current streak' }),
    ).toHaveTextContent(/3 days/);
  });
});

describe('after the plan, a free user', () => {
  beforeEach(() => renderApp({ scenario: 'free', data: { plan: [] } }));

  it('sees the next program with a lock', () => {
    const row = screen.getByRole('button', { name: 'Next: Sleep reset' });

    expect(within(row).getByLabelText('Premium')).toBeOnTheScreen();
  });

  it('is also offered a sound', () => {
    expect(
      screen.getByRole('button', { name: 'Listen for a while' }),
    ).toBeOnTheScreen();
  });
});

describe('a locked plan step', () => {
  const plan = createPlan(SAMPLE_INTAKE).filter(isPremiumPlanStep);

  it('leaves Home when it is skipped', async () => {
    await renderApp({ data: { plan } });

    await pressButton('Skip this step');

    expect(screen.queryByText('Focus program')).not.toBeOnTheScreen();
  });

  it('returns on Undo', async () => {
    await renderApp({ data: { plan } });
    await pressButton('Skip this step');

    await pressButton('Undo');

    expect(screen.getByText('Focus program')).toBeOnTheScreen();
  });

  it('stays in the plan, marked as skipped', async () => {
    await renderApp({ data: { plan } });
    await pressButton('Skip this step');

    await openMoreItem('Your plan');

    expect(
      screen.getByRole('button', { name: /Focus program/ }),
    ).toHaveTextContent(/Step skipped/);
  });
});
