import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { StackScreenProps } from '../../navigation/routes';
import { PlayerView } from '../player/PlayerView';

export function QuickReliefScreen({
  navigation,
}: StackScreenProps<'QuickRelief'>) {
  const { t } = useTranslation();
  return (
    <PlayerView title={t('relief.quick.title')} subject="relief">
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
