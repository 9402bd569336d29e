import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useIsPremium } from '../../hooks/useIsPremium';
import { usePlaybackState } from '../../hooks/usePlayback';
import type { StackScreenProps } from '../../navigation/routes';
import { PlayerView } from './PlayerView';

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
