import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/interactions';
import { expectLoggedErrors } from '../../../dev/testing/loggedErrors';
import { renderComponent } from '../../../dev/testing/renderApp';
import { setDiskFull } from '../../../dev/testing/storageServices';
import { Button } from '../../components/controls/Button';
import { updateSettings } from '../../state/settingsActions';
import { useAction } from '../useAction';

function VolumeButton({ musicVolume }: { musicVolume: number }) {
  const runUpdateSettings = useAction(updateSettings);
  return (
    <Button label="Apply" onPress={() => runUpdateSettings({ musicVolume })} />
  );
}

it('reports a failed write as a lack of space', async () => {
  const { services } = await renderComponent(
    <VolumeButton musicVolume={0.2} />,
  );
  setDiskFull(services, true);

  await pressButton('Apply');

  expect(screen.getByText(/space/)).toBeOnTheScreen();
});

it('reports an invalid value with its own message', async () => {
  expectLoggedErrors('storage.validate');
  await renderComponent(<VolumeButton musicVolume={2} />);

  await pressButton('Apply');

  expect(screen.getByText(/That change couldn’t be made/)).toBeOnTheScreen();
});
