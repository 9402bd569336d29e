import { render, screen } from '@testing-library/react-native';
import { fakeLogger } from '../../../../dev/fakes/fakeLogger';
import { allowLoggedErrors } from '../../../../dev/testing/loggedErrors';
import { createAndroidDateTimePicker } from '../createAndroidDateTimePicker';

const SELECTED_TIME = new Date('2027-01-08T23:15:00.000Z');

function renderDialog() {
  const dialog = { open: jest.fn(), dismiss: jest.fn(async () => true) };
  const { Component } = createAndroidDateTimePicker(dialog, fakeLogger);
  const props = {
    mode: 'time',
    value: new Date('2027-01-08T22:30:00.000Z'),
    locale: 'en',
    accessibilityLabel: 'Bedtime',
    onValueChange: jest.fn(),
    onDismiss: jest.fn(),
  } as const;
  render(<Component {...props} />);
  return { dialog, Component, props, options: dialog.open.mock.calls[0][0] };
}

it('does not reopen the dialog on a re-render', () => {
  const { dialog, Component, props } = renderDialog();

  screen.rerender(
    <Component {...props} value={SELECTED_TIME} onDismiss={jest.fn()} />,
  );

  expect(dialog.open).toHaveBeenCalledTimes(1);
});

it('reports the selection to the latest callback', () => {
  const { Component, props, options } = renderDialog();
  const onValueChange = jest.fn();
  screen.rerender(<Component {...props} onValueChange={onValueChange} />);

  options.onValueChange({}, SELECTED_TIME);

  expect(onValueChange).toHaveBeenCalledWith(SELECTED_TIME);
});

it.each(['onDismiss', 'onError'])('reports %s as a dismissal', callbackName => {
  allowLoggedErrors('dateTimePicker.open');
  const { props, options } = renderDialog();

  options[callbackName]();

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

it('closes the dialog on unmount', () => {
  const { dialog } = renderDialog();

  screen.unmount();

  expect(dialog.dismiss).toHaveBeenCalledWith('time');
});
