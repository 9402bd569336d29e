import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { PageTitle } from '../../components/text/PageTitle';
import { sortProgramIds } from '../../domain/programs/program';
import { useAppData } from '../../hooks/useAppData';
import { ExerciseList } from '../exercises';
import { ProgramCard } from './ProgramCard';

type Section = 'programs' | 'exercises';

export function ProgramsScreen() {
  const { t } = useTranslation();
  const programs = useAppData(data => data.programs);
  const [section, setSection] = useState<Section>('programs');
  return (
    <Screen>
      <PageTitle title={t('tabs.Programs')} subtitle={t('programs.subtitle')} />
      <SegmentedControl<Section>
        label={t('programs.sectionLabel')}
        options={[
          { value: 'programs', label: t('tabs.Programs') },
          { value: 'exercises', label: t('exercises.title') },
        ]}
        selectedValue={section}
        onSelect={setSection}
      />
      {section === 'programs' ? (
        sortProgramIds(programs).map(programId => (
          <ProgramCard key={programId} programId={programId} />
        ))
      ) : (
        <ExerciseList />
      )}
    </Screen>
  );
}
