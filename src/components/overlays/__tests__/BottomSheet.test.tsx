import { screen } from '@testing-library/react-native';
import {
  advanceTimers,
  pressAndroidBack,
} from '../../../../dev/testing/interactions';
import { renderComponent } from '../../../../dev/testing/renderApp';
import { AppText } from '../../text/AppText';
import { BottomSheet } from '../BottomSheet';

function createSheet(text: string, isVisible: boolean, onDismiss = () => {}) {
  return (
    <BottomSheet isVisible={isVisible} title="Timer" onDismiss={onDismiss}>
      <AppText>{text}</AppText>
    </BottomSheet>
  );
}

function queryText(text: string) {
  return screen.queryByText(text, { includeHiddenElements: true });
}

it('is dismissed by Android’s Back', async () => {
  const onDismiss = jest.fn();
  await renderComponent(createSheet('Open', true, onDismiss));

  await pressAndroidBack();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('keeps its last visible content while closing', async () => {
  await renderComponent(createSheet('Open', true));

  screen.rerender(createSheet('Closed', false));

  expect(queryText('Open')).not.toBeNull();
});

it('unmounts once the touch delay has elapsed', async () => {
  await renderComponent(createSheet('Open', true));

  screen.rerender(createSheet('Open', false));
  await advanceTimers(300);

  expect(queryText('Open')).toBeNull();
});
