import type { TFunction } from 'i18next';
import type { RadioOption } from '../../components/controls/RadioGroup';
import { type Intake, intakeSchema } from '../../domain/schemas/intake';
import { getImpactLabels } from '../../i18n/intakeLabels';

const ANSWER_ICONS = {
  under3Months: 'time-outline',
  from3To12Months: 'calendar-outline',
  overOneYear: 'hourglass-outline',
  tone: 'musical-note-outline',
  hiss: 'cloud-outline',
  buzz: 'flash-outline',
  roar: 'water-outline',
  pulsing: 'heart-outline',
  other: 'ellipsis-horizontal',
  left: 'arrow-back-outline',
  right: 'arrow-forward-outline',
  both: 'swap-horizontal-outline',
  inHead: 'person-outline',
} as const;

const IMPACT_ICONS = [
  'sunny-outline',
  'partly-sunny-outline',
  'cloudy-outline',
  'rainy-outline',
  'thunderstorm-outline',
] as const;

export const INTAKE_FIELDS = intakeSchema.keyof().options;

interface IntakeQuestion {
  hint?: string;
  options: RadioOption<Intake[keyof Intake]>[];
}

export function getIntakeQuestion(
  field: keyof Intake,
  t: TFunction,
): IntakeQuestion {
  const { duration, character, side } = intakeSchema.shape;
  switch (field) {
    case 'duration':
      return {
        options: duration.options.map(value => ({
          value,
          icon: ANSWER_ICONS[value],
          title: t(`intake.duration.${value}`),
        })),
      };
    case 'character':
      return {
        options: character.options.map(value => ({
          value,
          icon: ANSWER_ICONS[value],
          title: t(`intake.character.${value}`),
          subtitle: t(`intake.characterHint.${value}`),
        })),
      };
    case 'side':
      return {
        options: side.options.map(value => ({
          value,
          icon: ANSWER_ICONS[value],
          title: t(`intake.side.${value}`),
        })),
      };
    case 'sleepImpact':
    case 'focusImpact':
      return {
        options: getImpactLabels(t).map((title, value) => ({
          value,
          icon: IMPACT_ICONS[value],
          title,
        })),
      };
    case 'suddenOnset':
    case 'hearingLoss':
    case 'dizziness':
      return {
        hint: t(`intake.hint.${field}`),
        options: [
          { value: true, title: t('intake.yes') },
          { value: false, title: t('intake.no') },
        ],
      };
  }
}
