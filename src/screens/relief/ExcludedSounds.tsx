import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '../../components/rows/SettingsGroup';
import { SettingsRow } from '../../components/rows/SettingsRow';
import { listExcludedSounds } from '../../domain/relief/scoredSounds';
import { useSoundLabels } from '../../hooks/playback/useSoundLabels';
import { useAction } from '../../hooks/useAction';
import { setSoundExcluded } from '../../state/reliefActions';
import { useReliefData } from './useReliefData';

export function ExcludedSounds() {
  const { t } = useTranslation();
  const { getSoundName } = useSoundLabels();
  const data = useReliefData();
  const excludedSounds = listExcludedSounds(data);
  const runSetSoundExcluded = useAction(setSoundExcluded);
  if (excludedSounds.length === 0) {
    return null;
  }
  return (
    <SettingsGroup title={t('relief.excluded')}>
      {excludedSounds.map(({ soundKey, choice }) => (
        <SettingsRow
          key={soundKey}
          icon="arrow-undo-outline"
          label={getSoundName(choice, data.presets)}
          value={t('relief.include')}
          trailing={null}
          onPress={() => runSetSoundExcluded(soundKey, false)}
        />
      ))}
    </SettingsGroup>
  );
}
