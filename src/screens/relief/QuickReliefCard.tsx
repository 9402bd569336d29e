import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { SceneCard } from '../../components/artwork/SceneCard';
import { PlayDisc } from '../../components/playback/PlayDisc';
import { chooseQuickReliefSound } from '../../domain/relief/quickRelief';
import type { AppData } from '../../domain/schemas/appData';
import {
  useIsPlaying,
  usePlaybackState,
} from '../../hooks/playback/usePlayback';
import { useSourceName } from '../../hooks/playback/usePlaybackText';
import { useSoundLabels } from '../../hooks/playback/useSoundLabels';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useLocale';
import {
  getArtworkSubject,
  getChoiceArtworkSubject,
  getQuickReliefScene,
} from '../../playback/playbackSelectors';
import { sizes } from '../../theme/layout';
import { useOpenQuickRelief } from './useOpenQuickRelief';

/** Names the sound that Quick Relief is playing, or else the one that a press starts. */
export function QuickReliefCard() {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { getSoundName } = useSoundLabels();
  const openQuickRelief = useOpenQuickRelief();
  const isPlaying = useIsPlaying('quickRelief');

  function describeNextSound(data: AppData) {
    const nextSound = chooseQuickReliefSound(data);
    if (!nextSound) {
      return { subject: null, subtitle: t('relief.noSound') };
    }
    const name = getSoundName(nextSound.choice, data.presets);
    return {
      subject: getChoiceArtworkSubject(nextSound.choice),
      subtitle: nextSound.isTopChoice
        ? t('relief.quick.topChoice', { name })
        : name,
    };
  }

  const nextDescription = useAppData(useShallow(describeNextSound));
  const playingDescription = {
    subject: usePlaybackState(getArtworkSubject),
    subtitle: joinDetails([useSourceName(), t('player.title')]),
  };
  const { subject, subtitle } = isPlaying
    ? playingDescription
    : nextDescription;

  return (
    <SceneCard
      subject={getQuickReliefScene(subject)}
      title={t('relief.quick.title')}
      subtitle={subtitle}
      hapticEffect="medium"
      trailing={
        <PlayDisc
          isPlaying={isPlaying}
          playingIcon="volume-medium"
          size={sizes.button}
        />
      }
      onPress={openQuickRelief}
    />
  );
}
