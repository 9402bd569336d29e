import type {
  EarCalibration,
  Threshold,
} from '../../domain/schemas/calibration';
import { toLocalDate } from '../../utils/localDate';
import { type Html, html } from '../html';
import {
  renderNote,
  renderParagraph,
  renderSection,
  type ReportContext,
} from '../layout';

const OUT_OF_RANGE_SIGNS = { alwaysHeard: '≤', neverHeard: '>' };

export function renderCalibrationSection(
  context: ReportContext,
  calibrations: readonly EarCalibration[],
): Html {
  const { t, formatDate } = context;
  const title = t('report.calibration.title');
  const [firstCalibration] = calibrations;
  if (!firstCalibration) {
    return renderSection(title, renderParagraph(t('report.noData')));
  }
  const date = formatDate(
    toLocalDate(new Date(firstCalibration.updatedAt)),
    'medium',
  );
  const hasOutOfRangeLevel = calibrations.some(({ thresholds }) =>
    thresholds.some(({ outOfRange }) => outOfRange !== null),
  );
  return renderSection(title, [
    renderThresholdTable(context, calibrations),
    renderNote(t('report.calibration.note', { date })),
    hasOutOfRangeLevel ? renderNote(t('report.calibration.outOfRange')) : null,
  ]);
}

function renderThresholdTable(
  { t, formatAxisFrequency, formatNumber }: ReportContext,
  calibrations: readonly EarCalibration[],
): Html {
  // In a restored backup, the two ears may have different frequencies.
  const allThresholds = calibrations.flatMap(({ thresholds }) => thresholds);
  const frequenciesHz = [
    ...new Set(allThresholds.map(({ freqHz }) => freqHz)),
  ].sort((first, second) => first - second);

  function formatThreshold({ level, outOfRange }: Threshold): string {
    const levelText = formatNumber(level, { maximumFractionDigits: 0 });
    return outOfRange
      ? `${OUT_OF_RANGE_SIGNS[outOfRange]}${levelText}*`
      : levelText;
  }

  function renderEarRow({ ear, thresholds }: EarCalibration): Html {
    const cells = frequenciesHz.map(frequencyHz => {
      const threshold = thresholds.find(({ freqHz }) => freqHz === frequencyHz);
      const text = threshold ? formatThreshold(threshold) : '–';
      return html`<td><bdi>${text}</bdi></td>`;
    });
    return html`<tr>
      <th scope="row">${t(`intake.side.${ear}`)}</th>
      ${cells}
    </tr>`;
  }

  const headings = [
    t('units.hertzSymbol'),
    ...frequenciesHz.map(formatAxisFrequency),
  ];
  return html`<table class="values">
    <thead>
      <tr>
        ${headings.map(heading => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${calibrations.map(renderEarRow)}
    </tbody>
  </table>`;
}
