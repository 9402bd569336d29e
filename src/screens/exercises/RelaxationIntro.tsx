import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Notice } from '../../components/feedback/Notice';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { PageTitle } from '../../components/text/PageTitle';
import {
  RELAXATION_DURATIONS_MIN,
  type RelaxationLength,
} from '../../domain/exercises/muscleRelaxation';
import { RelaxationSoundCard } from './RelaxationSoundCard';

const LENGTHS: RelaxationLength[] = ['short', 'long'];
const CAUTION_IDS = ['conditions', 'driving', 'gentle'] as const;

interface RelaxationIntroProps {
  onStart(length: RelaxationLength): void;
}

export function RelaxationIntro({ onStart }: RelaxationIntroProps) {
  const { t } = useTranslation();
  const [length, setLength] = useState<RelaxationLength>('short');
  return (
    <HeroScreen
      subject="muscleRelaxation"
      header={<ScreenHeader backIcon="close" />}
    >
      <PageTitle
        title={t('exercises.name.muscleRelaxation')}
        subtitle={t('exercises.relaxation.intro')}
      />
      <Notice
        icon="medkit-outline"
        title={t('exercises.relaxation.caution.title')}
        message={CAUTION_IDS.map(cautionId =>
          t(`exercises.relaxation.caution.${cautionId}`),
        ).join('\n\n')}
      />
      <RelaxationSoundCard />
      <SegmentedControl<RelaxationLength>
        label={t('exercises.relaxation.duration')}
        options={LENGTHS.map(value => ({
          value,
          label: t('units.minutes', { count: RELAXATION_DURATIONS_MIN[value] }),
        }))}
        selectedValue={length}
        onSelect={setLength}
      />
      {/* Not a fixed footer, which would offer Start before the cautions are in view. */}
      <Button
        label={t('exercises.relaxation.start')}
        onPress={() => onStart(length)}
      />
    </HeroScreen>
  );
}
