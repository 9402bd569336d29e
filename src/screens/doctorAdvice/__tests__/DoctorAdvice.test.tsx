import { screen } from '@testing-library/react-native';
import { answerIntake } from '../../../../dev/testing/answerIntake';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

const VISIT = 'Book a visit soon, and mention';
const TODAY = 'Get care today if';
const EMERGENCY = 'Get emergency help now if';

describe('DoctorAdvice', () => {
  it.each([
    [{ character: 'Pulsing' }, [VISIT, TODAY, EMERGENCY]],
    [{ suddenOnset: 'Yes', hearingLoss: 'Yes' }, [TODAY, VISIT, EMERGENCY]],
    [{ suddenOnset: 'Yes', dizziness: 'Yes' }, [EMERGENCY, VISIT, TODAY]],
  ])(
    'orders its sections for the answers %j',
    async (answers, expectedHeadings) => {
      await renderApp({ scenario: 'firstLaunch' });
      await pressButton('Get started');

      await answerIntake(answers);

      const [, ...sectionHeadings] = screen.getAllByRole('heading');
      expect(sectionHeadings.map(heading => heading.props.children)).toEqual(
        expectedHeadings,
      );
    },
  );
});
