import { useTranslation } from 'react-i18next';
import { chooseSleepSound } from '../../domain/relief/sleepSound';
import { useSoundLabels } from '../../hooks/playback/useSoundLabels';
import { useAppData } from '../../hooks/useAppData';

export function useSleepSoundName(): string {
  const { t } = useTranslation();
  const { getSoundName } = useSoundLabels();
  return useAppData(data => {
    const choice = chooseSleepSound(data);
    return choice ? getSoundName(choice, data.presets) : t('sleep.chooseSound');
  });
}
