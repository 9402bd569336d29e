import { getRecordDate } from '../../domain/exercises/exercise';
import type { UserData } from '../../domain/schemas/appData';
import { EXERCISE_IDS } from '../../domain/schemas/cbt';
import { type DateRange, isDateInRange } from '../../utils/dateRange';
import { type Html, html } from '../html';
import { renderParagraph, renderSection, type ReportContext } from '../layout';

function renderItem(name: string, amount: string): Html {
  return html`<span class="item">${name} <b>${amount}</b></span> `;
}

/** Lists the program days and the exercises that were completed in `range`. */
export function renderPracticeSection(
  { t }: ReportContext,
  { programs, cbt }: Pick<UserData, 'programs' | 'cbt'>,
  range: DateRange,
): Html {
  const programItems = programs.flatMap(({ programId, completedDates }) => {
    const count = completedDates.filter(date =>
      isDateInRange(date, range),
    ).length;
    return count === 0
      ? []
      : renderItem(t(`programs.name.${programId}`), t('units.days', { count }));
  });
  const records = cbt.filter(record =>
    isDateInRange(getRecordDate(record), range),
  );
  const exerciseItems = EXERCISE_IDS.flatMap(id => {
    const count = records.filter(({ exerciseId }) => exerciseId === id).length;
    return count === 0
      ? []
      : renderItem(
          t(`exercises.name.${id}`),
          t('report.practice.times', { count }),
        );
  });
  const items = [...programItems, ...exerciseItems];
  return renderSection(
    t('report.practice.title'),
    renderParagraph(items.length > 0 ? items : t('report.practice.none')),
  );
}
