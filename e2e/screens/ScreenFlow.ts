import type { PreviewOptions } from '../../dev/preview/previewOptions';
import type { AppDriver } from '../support/AppDriver';

/**
 * A path through several screens and states. The accessibility test audits,
 * and `npm run screenshots` saves an image of, each state passed to `captureState`.
 */
export interface ScreenFlow {
  name: string;
  options: PreviewOptions;
  visitStates(
    app: AppDriver,
    captureState: (stateName: string) => Promise<void>,
  ): Promise<void>;
}
