import { useNavigation } from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  usePlayback,
  usePlaybackState,
} from '../../../hooks/playback/usePlayback';
import { useAction } from '../../../hooks/useAction';
import { useIsShortScreen } from '../../../hooks/useBreakpoints';
import { playMusic } from '../../../playback/musicPlayback';
import {
  getArtworkSubject,
  getNoiseSound,
} from '../../../playback/playbackSelectors';
import type {
  PlaybackRequest,
  PlaybackState,
} from '../../../playback/PlaybackState';
import type { ArtworkSubject } from '../../../theme/artwork';
import { Button } from '../../controls/Button';
import { AppText } from '../../text/AppText';
import { HeadphoneHint } from '../HeadphoneHint';
import { PlayerControls } from './PlayerControls';
import { PlayerFrame } from './PlayerFrame';
import { PlayerHeading } from './PlayerHeading';
import { PlayerMixer } from './PlayerMixer';

interface PlayerViewProps extends PropsWithChildren {
  title: string;
  /** Maps the artwork of the current sound to the one that is shown. */
  getSubject?(soundSubject: ArtworkSubject): ArtworkSubject;
  /** Appears above the mixer, or under it where it would push the mixer out of view. */
  card?: ReactNode;
}

/** A whole screen that controls the current sound. `children` appear under the mixer. */
export function PlayerView({
  title,
  getSubject,
  card,
  children,
}: PlayerViewProps) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const stateBeforeStop = useStateBeforeStop();
  const sourceSubject = usePlaybackState(getArtworkSubject);
  const binaural = usePlaybackState(
    state => getNoiseSound(state)?.binaural ?? 'none',
  );
  const origin = usePlaybackState(({ request }) => request?.origin);
  const soundSubject =
    sourceSubject ?? getArtworkSubject(stateBeforeStop) ?? 'help';
  const shownSubject = getSubject?.(soundSubject) ?? soundSubject;

  if (!origin || sourceSubject === null) {
    return (
      <PlayerFrame
        subject={shownSubject}
        stepKey="ended"
        footer={<EndedButtons request={stateBeforeStop.request} />}
      >
        <AppText role="heading" variant="title" align="center">
          {t('player.ended')}
        </AppText>
      </PlayerFrame>
    );
  }
  return (
    <PlayerFrame
      title={title}
      subject={shownSubject}
      stepKey="active"
      footer={<PlayerControls origin={origin} />}
    >
      <PlayerHeading />
      {!isShortScreen && card}
      <PlayerMixer origin={origin} />
      {isShortScreen && card}
      {binaural !== 'none' && <HeadphoneHint />}
      {children}
    </PlayerFrame>
  );
}

/** Returns the state that preceded the latest stop, or the state at mount until there is one. */
function useStateBeforeStop(): PlaybackState {
  const { stateStore } = usePlayback();
  const [stateBeforeStop, setStateBeforeStop] = useState(stateStore.getState);
  useEffect(
    () =>
      stateStore.subscribe((state, previousState) => {
        if (state.status === 'stopped') {
          setStateBeforeStop(previousState);
        }
      }),
    [stateStore],
  );
  return stateBeforeStop;
}

function EndedButtons({ request }: { request: PlaybackRequest | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const playback = usePlayback();
  const runPlayMusic = useAction(playMusic);
  return (
    <>
      {request && (
        <Button
          icon="play"
          label={t('player.playAgain')}
          onPress={() =>
            // A music request holds only the last song of the playlist.
            request.origin === 'music' ? runPlayMusic() : playback.play(request)
          }
        />
      )}
      <Button
        variant="secondary"
        label={t('common.done')}
        onPress={navigation.goBack}
      />
    </>
  );
}
