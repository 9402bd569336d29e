import { expect } from '@playwright/test';
import { test } from './support/test';

test.describe('acceptance check 10: right-to-left layout', () => {
  test.beforeEach(async ({ app }) => {
    await app.openPreview({ scenario: 'premium' });
    await app.openMoreItem('Settings');
    await app.pressButton('Language');
    await app.selectRadio('العربية');
    await app.pressButton('Restart now');
    await app.page.getByRole('tab', { name: 'الرئيسية' }).waitFor();
  });

  test('reverses the tab order', async ({ page }) => {
    const labelsFromLeft = await page
      .getByRole('tab')
      .evaluateAll(tabs =>
        tabs
          .sort(
            (a, b) => a.getBoundingClientRect().x - b.getBoundingClientRect().x,
          )
          .map(tab => tab.lastChild?.textContent),
      );

    expect(labelsFromLeft).toEqual([
      'اليوميات',
      'البرامج',
      'الأصوات',
      'الضبط',
      'الرئيسية',
    ]);
  });

  test('moves the More button to the left edge', async ({ page }) => {
    const box = await page
      .getByRole('button', { name: 'المزيد' })
      .boundingBox();

    expect(box?.x).toBe(20);
  });

  test('keeps the lowest pitch at the left end of its slider', async ({
    app,
    page,
  }) => {
    await app.pressByRole('tab', 'الضبط');
    const pitchSlider = page.getByRole('slider').first();

    await pitchSlider.click({ position: { x: 1, y: 24 } });

    await expect(pitchSlider).toHaveAttribute('aria-valuetext', /\b250\b/);
  });
});
