import { screen } from '@testing-library/react-native';
import {
  openMoreItem,
  pressButton,
  selectRadio,
} from '../dev/testing/interactions';
import { renderApp, restartApp } from '../dev/testing/renderApp';

async function switchToArabic() {
  const { services } = await renderApp();
  await openMoreItem('Settings');
  await pressButton('Language');
  await selectRadio('العربية');
  await pressButton('Restart now');
  return restartApp(services);
}

// Jest computes no layout; e2e/rightToLeft.spec.ts checks the positions.
describe('acceptance check 10: right-to-left layout', () => {
  it('restarts with a right-to-left layout', async () => {
    const { services } = await switchToArabic();

    expect(services.localization.getLayoutDirection()).toBe('rtl');
  });

  it('shows Home in right-to-left Arabic with the bundled font', async () => {
    await switchToArabic();

    expect(screen.getByText('الرئيسية')).toHaveStyle({
      writingDirection: 'rtl',
      fontFamily: 'NotoSansArabic-SemiBold',
    });
  });
});
