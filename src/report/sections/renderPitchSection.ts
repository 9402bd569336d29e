import { DEFAULT_FREQUENCY_HZ } from '../../domain/hearing/frequency';
import type { Profile } from '../../domain/schemas/profile';
import type { Html } from '../html';
import {
  renderDatedTitle,
  renderNote,
  renderParagraph,
  renderSection,
  renderValueTable,
  type ReportContext,
} from '../layout';

export function renderPitchSection(
  context: ReportContext,
  { matchedAt, matchedFreqHz, leftMatchedFreqHz, rightMatchedFreqHz }: Profile,
): Html {
  const { t, formatFrequency } = context;
  const title = t('report.pitch.title');
  const datedTitle = renderDatedTitle(context, title, matchedAt);

  function formatPitch(frequencyHz: number | null): string {
    return frequencyHz === null
      ? t('report.pitch.notMatched')
      : formatFrequency(frequencyHz);
  }

  if (leftMatchedFreqHz !== null || rightMatchedFreqHz !== null) {
    // `matchedFreqHz` is left out: format 1 filled it in when one ear was matched, and later saves keep it.
    return renderSection(
      datedTitle,
      renderValueTable([
        [t('intake.side.left'), formatPitch(leftMatchedFreqHz)],
        [t('intake.side.right'), formatPitch(rightMatchedFreqHz)],
      ]),
    );
  }
  if (matchedFreqHz === null) {
    return renderSection(title, renderParagraph(t('report.pitch.notMatched')));
  }
  // Format 1, which has no `matchedAt`, also saved a slider that was never moved.
  const mayBeUnmatched =
    matchedAt === null && matchedFreqHz === DEFAULT_FREQUENCY_HZ;
  return renderSection(datedTitle, [
    renderValueTable([[t('report.pitch.shared'), formatPitch(matchedFreqHz)]]),
    mayBeUnmatched ? renderNote(t('report.pitch.defaultNote')) : null,
  ]);
}
