import { NavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { runAndRender } from '../../../../dev/testing/interactions';
import { renderComponent } from '../../../../dev/testing/renderApp';
import { DefaultPitchNotice } from '../DefaultPitchNotice';

it('disappears once a single ear is matched', async () => {
  const { store } = await renderComponent(
    <NavigationContainer>
      <DefaultPitchNotice />
    </NavigationContainer>,
  );
  const notice = screen.getByText(/default pitch/);
  const profile = { ...store.getState().profile, leftMatchedFreqHz: 7000 };

  await runAndRender(() => store.commitChanges({ profile }));

  expect(notice).not.toBeOnTheScreen();
});
