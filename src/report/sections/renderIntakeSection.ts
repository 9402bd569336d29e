import { getRedFlags, type RedFlag } from '../../domain/intake/redFlags';
import { type Intake, intakeSchema } from '../../domain/schemas/intake';
import type { Profile } from '../../domain/schemas/profile';
import { getImpactLabels } from '../../i18n/intakeLabels';
import { type Html, html } from '../html';
import {
  renderDatedTitle,
  renderNote,
  renderParagraph,
  renderSection,
  renderValueTable,
  type ReportContext,
  type ValueRow,
} from '../layout';

const FIELDS_BY_RED_FLAG: Record<RedFlag, keyof Intake> = {
  recentOnset: 'duration',
  pulsing: 'character',
  oneSided: 'side',
  suddenOnset: 'suddenOnset',
  hearingLoss: 'hearingLoss',
  dizziness: 'dizziness',
};

export function renderIntakeSection(
  context: ReportContext,
  { intake, intakeCompletedAt }: Profile,
): Html {
  const { t } = context;
  const title = t('report.intake.title');
  if (intake === null) {
    return renderSection(title, renderParagraph(t('report.noData')));
  }
  const answers = formatAnswers(context, intake);
  const flaggedFields = getRedFlags(intake).map(
    flag => FIELDS_BY_RED_FLAG[flag],
  );
  const flagLabel = html`<span class="flag">${t('report.intake.flag')}</span>`;
  const rows = intakeSchema
    .keyof()
    .options.map((field): ValueRow => [
      t(`intake.question.${field}`),
      html`${flaggedFields.includes(field) ? flagLabel : null} ${answers[field]}`,
    ]);
  return renderSection(renderDatedTitle(context, title, intakeCompletedAt), [
    renderValueTable(rows),
    renderNote(
      flaggedFields.length > 0
        ? t('report.intake.flagged')
        : t('report.intake.notFlagged'),
    ),
  ]);
}

function formatAnswers(
  { t }: ReportContext,
  intake: Intake,
): Record<keyof Intake, string> {
  const impactLabels = getImpactLabels(t);
  const formatBoolean = (answer: boolean) =>
    answer ? t('intake.yes') : t('intake.no');
  return {
    duration: t(`intake.duration.${intake.duration}`),
    character: t(`intake.character.${intake.character}`),
    side: t(`intake.side.${intake.side}`),
    sleepImpact: impactLabels[intake.sleepImpact] ?? '',
    focusImpact: impactLabels[intake.focusImpact] ?? '',
    suddenOnset: formatBoolean(intake.suddenOnset),
    hearingLoss: formatBoolean(intake.hearingLoss),
    dizziness: formatBoolean(intake.dizziness),
  };
}
