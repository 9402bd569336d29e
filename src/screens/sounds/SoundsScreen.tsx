import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { DefaultPitchNotice } from '../../components/playback/DefaultPitchNotice';
import { PageTitle } from '../../components/text/PageTitle';
import { isTunedNoiseType } from '../../domain/sound/tuning';
import { useIsCurrentOrigin } from '../../hooks/playback/usePlayback';
import { useSelectionControls } from '../../hooks/playback/useSelectionControls';
import { useAppData } from '../../hooks/useAppData';
import { NoiseTypePicker } from './NoiseTypePicker';
import { PresetList } from './presets/PresetList';
import { SoundFilterCard } from './SoundFilterCard';
import { SoundOptions } from './SoundOptions';

export function SoundsScreen() {
  // Once the shown sound has started, the mini player takes the play button's position.
  const isActive = useIsCurrentOrigin('sounds');
  const isTuned = useAppData(data =>
    isTunedNoiseType(data.settings.editorSelection.sound.noiseType),
  );
  return (
    <Screen isScrollable={false} footer={!isActive && <PlaySoundButton />}>
      <PresetList>
        <SoundsTitle />
        <NoiseTypePicker />
        <SoundFilterCard />
        {isTuned && <DefaultPitchNotice />}
        <SoundOptions />
      </PresetList>
    </Screen>
  );
}

function SoundsTitle() {
  const { t } = useTranslation();
  const isMatched = useAppData(({ profile, settings }) => {
    const { noiseType, centerHz } = settings.editorSelection.sound;
    return isTunedNoiseType(noiseType) && centerHz === profile.matchedFreqHz;
  });
  return (
    <PageTitle
      title={t('tabs.Sounds')}
      subtitle={t(isMatched ? 'sounds.matchedSubtitle' : 'sounds.subtitle')}
    />
  );
}

function PlaySoundButton() {
  const { t } = useTranslation();
  const { startPlayback } = useSelectionControls('sounds');
  const noiseType = useAppData(
    data => data.settings.editorSelection.sound.noiseType,
  );
  const name = t(`sound.noiseName.${noiseType}`);
  return (
    <Button
      icon="play"
      label={t('common.playNamed', { name })}
      onPress={startPlayback}
    />
  );
}
