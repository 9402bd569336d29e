import { screen } from '@testing-library/react-native';
import { advanceTimers } from './interactions';

/** The navigators render once more shortly after a transition. */
const NAVIGATION_SETTLE_MS = 1000;

function getTextElements() {
  return screen.getAllByText(/\w/, { includeHiddenElements: true });
}

/** Returns the texts that `runAction` renders again. Every render gives an element new props. */
export async function findRerenderedTexts(
  runAction: () => Promise<void>,
): Promise<string[]> {
  await advanceTimers(NAVIGATION_SETTLE_MS);
  const previousProps = new Set(
    getTextElements().map(element => element.props),
  );
  await runAction();
  return getTextElements()
    .filter(element => !previousProps.has(element.props))
    .map(element => element.children.join(''));
}
