import { pressButton, selectRadio } from './interactions';

/** The label of one answer per question, none of them a red flag. */
const DEFAULT_ANSWERS = {
  duration: '3 to 12 months',
  character: 'A tone',
  side: 'Both ears',
  sleepImpact: 'Often',
  focusImpact: 'Sometimes',
  suddenOnset: 'No',
  hearingLoss: 'No',
  dizziness: 'No',
};

/** Answers all eight questions, starting on the first. */
export async function answerIntake(
  answers: Partial<typeof DEFAULT_ANSWERS> = {},
): Promise<void> {
  for (const label of Object.values({ ...DEFAULT_ANSWERS, ...answers })) {
    await selectRadio(label);
    await pressButton('Continue');
  }
}
