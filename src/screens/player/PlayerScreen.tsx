import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Row } from '../../components/layout/Row';
import { PlayerView } from '../../components/playback/player/PlayerView';
import { useIsCurrentOrigin } from '../../hooks/playback/usePlayback';
import { useAction } from '../../hooks/useAction';
import { useIsPremium } from '../../hooks/useSubscription';
import type { StackScreenProps } from '../../navigation/routes';
import {
  skipToNextSong,
  skipToPreviousSong,
} from '../../playback/musicPlayback';

export function PlayerScreen({ navigation }: StackScreenProps<'Player'>) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const isMusic = useIsCurrentOrigin('music');
  const runSkipToPreviousSong = useAction(skipToPreviousSong);
  const runSkipToNextSong = useAction(skipToNextSong);
  return (
    <PlayerView title={t('player.title')}>
      {isMusic && (
        <Row isAlwaysLtr>
          <IconButton
            icon="play-skip-back"
            label={t('music.previous')}
            onPress={runSkipToPreviousSong}
          />
          <Button
            variant="secondary"
            label={t('player.openMusic')}
            isLocked={!isPremium}
            style={styles.musicButton}
            onPress={() => navigation.replace('NotchedMusic')}
          />
          <IconButton
            icon="play-skip-forward"
            label={t('music.next')}
            onPress={runSkipToNextSong}
          />
        </Row>
      )}
    </PlayerView>
  );
}

const styles = StyleSheet.create({
  musicButton: { flex: 1 },
});
