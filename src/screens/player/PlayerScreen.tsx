import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { PlayerView } from '../../components/playback/player/PlayerView';
import { usePlaybackState } from '../../hooks/playback/usePlayback';
import { useIsPremium } from '../../hooks/useSubscription';
import type { StackScreenProps } from '../../navigation/routes';

export function PlayerScreen({ navigation }: StackScreenProps<'Player'>) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const isMusic = usePlaybackState(
    ({ request }) => request?.source.kind === 'music',
  );
  return (
    <PlayerView title={t('player.title')}>
      {isMusic && (
        <Button
          variant="secondary"
          icon="musical-notes-outline"
          label={t('player.openMusic')}
          isLocked={!isPremium}
          onPress={() => navigation.replace('NotchedMusic')}
        />
      )}
    </PlayerView>
  );
}
