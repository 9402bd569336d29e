import {
  type LayoutDirection,
  resolveLanguage,
} from '../../src/domain/language';
import { FakeLocalization } from '../fakes/FakeLocalization';
import type { PreviewOptions } from './previewOptions';

const DIRECTION_KEY = 'sotto.direction';

export class BrowserLocalization extends FakeLocalization {
  private readonly isPersistent: boolean;

  constructor(
    { locale, region, scenario }: PreviewOptions,
    private readonly restartApp: () => void,
  ) {
    super(locale ?? resolveLanguage(navigator.language, 'en'));
    this.regionCode = region ?? this.regionCode;
    this.isPersistent = !locale && !scenario;
    const storedDirection = localStorage.getItem(DIRECTION_KEY);
    if (
      this.isPersistent &&
      (storedDirection === 'ltr' || storedDirection === 'rtl')
    ) {
      this.layoutDirection = storedDirection;
    }
  }

  override restartWithDirection(direction: LayoutDirection) {
    super.restartWithDirection(direction);
    if (this.isPersistent) {
      localStorage.setItem(DIRECTION_KEY, direction);
    }
    this.restartApp();
  }
}
