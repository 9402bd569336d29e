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

/** Limits the ranking and the exclusions, so that the report fits one page. */
const MAX_SOUND_COUNT = 4;

export function renderReliefSection(
  context: ReportContext,
  data: UserData,
): Html {
  const { t, formatNumber, isolateText } = context;

  function getSoundName({ sound, presetId }: SoundChoice): string {
    return (
      getPresetName(t, data.presets, presetId) ??
      t(`sound.noiseName.${sound.noiseType}`)
    );
  }

  const rankedRows = listRankedSounds(data)
    .slice(0, MAX_SOUND_COUNT)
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
    html`<div class="ranking">${renderValueTable(rankedRows)}</div>`,
    excludedNames.length > 0 ? renderExclusions(context, excludedNames) : null,
  ]);
}

function renderExclusions(
  { t, joinDetails }: ReportContext,
  soundNames: readonly string[],
): Html {
  const omittedCount = soundNames.length - MAX_SOUND_COUNT;
  const nameList = joinDetails([
    ...soundNames.slice(0, MAX_SOUND_COUNT),
    omittedCount > 0 ? t('report.relief.more', { count: omittedCount }) : null,
  ]);
  return html`<p><b>${t('report.relief.worse')}</b> · ${nameList}</p>`;
}
