import { listSessions } from '../domain/insights/sessions';
import { createReport, type ReportRequest } from '../report/createReport';
import { toLocalDate } from '../utils/localDate';
import type { StateContext } from './StateContext';

/** Prints the clinician report and opens the share sheet. */
export async function exportReport(
  { store, services: { clock, localization, pdfExporter } }: StateContext,
  request: ReportRequest,
): Promise<void> {
  const data = store.getState();
  const today = toLocalDate(clock.getNow());
  await pdfExporter.sharePdf(
    createReport(
      { ...data, sessions: listSessions(data) },
      { ...request, today, localization },
    ),
  );
}

export function saveVisitQuestions(
  { store }: StateContext,
  questions: readonly string[],
): void {
  store.commitChanges({
    visitQuestions: questions.filter(question => question.trim() !== ''),
  });
}
