import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { PreviewOptions } from '../../dev/preview/previewOptions';
import { LANGUAGES } from '../../src/domain/language';
import { createI18n } from '../../src/i18n/createI18n';

type Role = Parameters<Page['getByRole']>[0];

const THUMB_SIZE_PX = 20;
const ANIMATION_DURATION_MS = 450;

/** The operations that the `storage` and `billing` options can make fail. */
const STORAGE_OPERATIONS = [
  'storage.parse',
  'storage.write',
  'billing.checkEntitlement',
];
const BILLING_OPERATIONS = [
  'billing.checkEntitlement',
  'billing.getProducts',
  'billing.purchase',
  'billing.restore',
];

/** Operates the preview by role and name, in any language. */
export class AppDriver {
  readonly t: TFunction;
  readonly isRtl: boolean;
  readonly allowedErrorOperations = new Set<string>();

  constructor(
    readonly page: Page,
    private readonly defaultOptions: PreviewOptions,
  ) {
    const { locale = 'en' } = defaultOptions;
    this.t = createI18n(locale, 'US').t;
    this.isRtl = LANGUAGES[locale].direction === 'rtl';
  }

  /** Declares the errors that the test causes on purpose. */
  allowLoggedErrors(...operations: string[]) {
    operations.forEach(operation => this.allowedErrorOperations.add(operation));
  }

  async openPreview(options: PreviewOptions = {}) {
    if (options.storage) {
      this.allowLoggedErrors(...STORAGE_OPERATIONS);
    }
    if (options.billing) {
      this.allowLoggedErrors(...BILLING_OPERATIONS);
    }
    const parameters = Object.entries({
      ...this.defaultOptions,
      ...options,
    }).map(([name, value]) => [name, String(value)]);
    await this.page.goto(`/?${new URLSearchParams(parameters)}`);
    await this.page.getByRole('button').first().waitFor();
  }

  /** Presses the control named exactly `name`, or else the first whose name contains it. */
  async pressByRole(role: Role, name: string) {
    const partialMatch = this.page.getByRole(role, { name }).first();
    const exactMatch = this.page.getByRole(role, { name, exact: true }).first();
    await partialMatch.waitFor();
    await ((await exactMatch.isVisible()) ? exactMatch : partialMatch).click();
  }

  pressButton(name: string) {
    return this.pressByRole('button', name);
  }

  selectRadio(name: string) {
    return this.pressByRole('radio', name);
  }

  openTab(name: 'Home' | 'Tune' | 'Sounds' | 'Programs' | 'Journal') {
    return this.pressByRole('tab', this.t(`tabs.${name}`));
  }

  /** Opens the row `name` of the More screen, starting from Home. */
  async openMoreItem(name: string) {
    await this.pressButton(this.t('more.title'));
    await this.pressButton(name);
  }

  /** Presses the button `name` and answers the file picker that it opens. */
  async chooseFile(name: string, file: { name: string; buffer: Buffer }) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(name);
    await (
      await fileChooser
    ).setFiles({ ...file, mimeType: 'application/octet-stream' });
  }

  getSlider(name: string): Locator {
    return this.page.getByRole('slider', { name, exact: true });
  }

  /** Clicks the track of a slider at `position`, in [0, 1]. */
  async setSlider(name: string, position: number) {
    const slider = this.getSlider(name);
    await slider.hover();
    // The web slider caches its position on screen until the window is resized.
    await this.page.evaluate(() => window.dispatchEvent(new Event('resize')));
    const { width, height } = await slider.evaluate(element =>
      element.getBoundingClientRect().toJSON(),
    );
    const x = THUMB_SIZE_PX / 2 + position * (width - THUMB_SIZE_PX);
    await slider.click({ position: { x, y: height / 2 } });
  }

  async waitForAnimations() {
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await this.page.evaluate(() => document.fonts.ready);
  }
}
