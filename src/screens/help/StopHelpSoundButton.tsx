import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import type { PlaybackOrigin } from '../../domain/sound/origins';
import {
  useIsCurrentOrigin,
  usePlayback,
} from '../../hooks/playback/usePlayback';

/** Shows while Help's sound is on. Onboarding needs it too, because it has no mini player. */
export function StopHelpSoundButton({
  origin = 'help',
}: {
  origin?: PlaybackOrigin;
}) {
  const { t } = useTranslation();
  const playback = usePlayback();
  return useIsCurrentOrigin(origin) ? (
    <Button
      variant="secondary"
      icon="stop"
      label={t('help.sound.stop')}
      onPress={playback.stop}
    />
  ) : null;
}
