import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { PlayerView } from '../../components/playback/player/PlayerView';
import type { StackScreenProps } from '../../navigation/routes';
import { getQuickReliefScene } from '../../playback/playbackSelectors';
import { FlareUpPlanCard } from '../flareUpPlan';

export function QuickReliefScreen({
  navigation,
}: StackScreenProps<'QuickRelief'>) {
  const { t } = useTranslation();
  return (
    <PlayerView
      title={t('relief.quick.title')}
      getSubject={getQuickReliefScene}
      card={<FlareUpPlanCard origin="quickRelief" />}
    >
      <Button
        variant="secondary"
        icon="leaf-outline"
        label={t('relief.quick.breathe')}
        onPress={() =>
          navigation.navigate('Exercise', { exerciseId: 'relaxedBreathing' })
        }
      />
    </PlayerView>
  );
}
