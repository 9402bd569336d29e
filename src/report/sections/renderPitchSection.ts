import type { Profile } from '../../domain/schemas/profile';
import type { Html } from '../html';
import { renderSection, renderValueTable, type ReportContext } from '../layout';

export function renderPitchSection(
  { t, formatFrequency }: ReportContext,
  profile: Profile,
): Html {
  function formatPitch(earFrequencyHz: number | null): string {
    const frequencyHz = earFrequencyHz ?? profile.matchedFreqHz;
    return frequencyHz === null
      ? t('report.noData')
      : formatFrequency(frequencyHz);
  }

  return renderSection(
    t('report.pitch'),
    renderValueTable([
      [t('intake.side.left'), formatPitch(profile.leftMatchedFreqHz)],
      [t('intake.side.right'), formatPitch(profile.rightMatchedFreqHz)],
    ]),
  );
}
