import {
  listExcludedSounds,
  listRankedSounds,
} from '../../domain/relief/scoredSounds';
import type { UserData } from '../../domain/schemas/appData';
import type { SoundChoice } from '../../domain/schemas/sound';
import { getPresetName } from '../../i18n/getPresetName';
import { type Html, html } from '../html';
import {
  renderParagraph,
  renderSection,
  renderTitle,
  renderValueTable,
  type ReportContext,
  type ValueRow,
} from '../layout';

const MAX_RANK_COUNT = 4;

export function renderReliefSection(
  { t, formatNumber, isolateText, joinDetails }: ReportContext,
  data: UserData,
): Html {
  function getSoundName({ sound, presetId }: SoundChoice): string {
    return (
      getPresetName(t, data.presets, presetId) ??
      t(`sound.noiseName.${sound.noiseType}`)
    );
  }

  const rankedRows = listRankedSounds(data)
    .slice(0, MAX_RANK_COUNT)
    .map(({ choice, wins, trials }, index): ValueRow => [
      `${formatNumber(index + 1)}. ${isolateText(getSoundName(choice))}`,
      t('report.relief.result', { winCount: wins, trialCount: trials }),
    ]);
  const excludedNames = listExcludedSounds(data).map(({ choice }) =>
    getSoundName(choice),
  );
  const title = t('report.relief.title');
  if (rankedRows.length + excludedNames.length === 0) {
    return renderSection(title, renderParagraph(t('report.noData')));
  }
  return renderSection(renderTitle(title, t('insights.period.all.name')), [
    renderValueTable(rankedRows),
    excludedNames.length > 0
      ? html`<p>
          <b>${t('report.relief.worse')}</b> · ${joinDetails(excludedNames)}
        </p>`
      : null,
  ]);
}
