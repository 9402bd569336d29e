import type { LanguageCode } from '../domain/language';
import { createReport } from '../report/createReport';
import type { ShareOutcome } from '../services/FileService';
import { toLocalDate } from '../utils/localDate';
import type { StateContext } from './StateContext';

/** Prints the clinician report in `language` and opens the share sheet. */
export function exportReport(
  { store, services: { clock, localization, pdfExporter } }: StateContext,
  language: LanguageCode,
): Promise<ShareOutcome> {
  const today = toLocalDate(clock.getNow());
  return pdfExporter.sharePdf(
    createReport(store.getState(), { today, language, localization }),
  );
}
