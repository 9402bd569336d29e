import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Card } from '../../components/layout/Card';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { IconList } from '../../components/rows/IconList';
import { AppText } from '../../components/text/AppText';
import { PageTitle } from '../../components/text/PageTitle';
import {
  RELAXATION_DURATIONS_MIN,
  type RelaxationLength,
} from '../../domain/exercises/muscleRelaxation';
import { RelaxationSoundCard } from './RelaxationSoundCard';

const LENGTHS: RelaxationLength[] = ['short', 'long'];
const CAUTIONS = [
  { id: 'conditions', icon: 'medkit-outline' },
  { id: 'driving', icon: 'car-outline' },
  { id: 'gentle', icon: 'body-outline' },
] as const;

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
      <Card>
        <AppText role="heading" variant="heading">
          {t('exercises.relaxation.caution.title')}
        </AppText>
        <IconList
          items={CAUTIONS.map(({ id, icon }) => ({
            icon,
            text: t(`exercises.relaxation.caution.${id}`),
          }))}
        />
      </Card>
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
