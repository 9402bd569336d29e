import type { DayGroup, Pattern } from '../../domain/insights/patterns';
import { getPatternTitle } from '../../i18n/insightLabels';
import type { Html } from '../html';
import {
  renderParagraph,
  renderSection,
  renderTitle,
  renderValueTable,
  type ReportContext,
} from '../layout';

export function renderPatternSection(
  { t, formatDecimal }: ReportContext,
  patterns: readonly Pattern[],
): Html {
  const title = t('report.patterns.title');
  if (patterns.length === 0) {
    return renderSection(title, renderParagraph(t('insights.pattern.none')));
  }

  function formatGroup({ meanDistress, dayCount }: DayGroup): string {
    return t('report.patterns.group', {
      mean: formatDecimal(meanDistress),
      days: t('units.days', { count: dayCount }),
    });
  }

  return renderSection(
    renderTitle(title, t('report.patterns.note')),
    renderValueTable(
      patterns.map(pattern => [
        getPatternTitle(t, pattern),
        t('report.patterns.comparison', {
          withFactor: formatGroup(pattern.withFactor),
          withoutFactor: formatGroup(pattern.withoutFactor),
        }),
      ]),
    ),
  );
}
