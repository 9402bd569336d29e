import type { TFunction } from 'i18next';
import type { Formatters } from '../i18n/createFormatters';

/** Text and formats in the report's language, which may differ from the app's. */
export interface ReportContext extends Formatters {
  t: TFunction;
}
