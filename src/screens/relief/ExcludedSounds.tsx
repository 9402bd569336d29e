import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '../../components/rows/SettingsGroup';
import { SettingsRow } from '../../components/rows/SettingsRow';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { setSoundExcluded } from '../../state/reliefActions';

export function ExcludedSounds() {
  const { t } = useTranslation();
  const excludedScores = useAppData(data => data.relief).filter(
    ({ isExcluded }) => isExcluded,
  );
  const runSetSoundExcluded = useAction(setSoundExcluded);
  if (excludedScores.length === 0) {
    return null;
  }
  return (
    <SettingsGroup title={t('relief.excluded')}>
      {excludedScores.map(({ soundKey }) => (
        <SettingsRow
          key={soundKey}
          icon="arrow-undo-outline"
          label={t(`sound.noiseName.${soundKey}`)}
          value={t('relief.include')}
          trailing={null}
          onPress={() => runSetSoundExcluded(soundKey, false)}
        />
      ))}
    </SettingsGroup>
  );
}
