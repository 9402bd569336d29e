import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { Columns } from '../../components/layout/Columns';
import { PlaybackNotice } from '../../components/playback/PlaybackNotice';
import { VolumeControl } from '../../components/playback/VolumeControl';
import { findFallbackNoise } from '../../domain/relief/exclusions';
import { chooseSleepSound } from '../../domain/relief/sleepSound';
import type { PlaybackOrigin } from '../../domain/sound/origins';
import { useIsCurrentOrigin } from '../../hooks/playback/usePlayback';
import { useAppData } from '../../hooks/useAppData';
import { HELP_BREATHING_MIN } from './HelpBreathingScreen';
import { SoftSoundTile } from './SoftSoundTile';
import { StopHelpSoundButton } from './StopHelpSoundButton';
import { ToolTile } from './ToolTile';

export function CalmingTools({ origin }: { origin: PlaybackOrigin }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useAppData(data => data.profile);
  const relief = useAppData(data => data.relief);
  const settings = useAppData(data => data.settings);
  const hasOwnSound = useIsCurrentOrigin(origin);
  const softSound =
    origin === 'sleep'
      ? chooseSleepSound({ profile, relief, settings })
      : findFallbackNoise({ profile, relief });
  return (
    <>
      <Columns>
        {softSound && <SoftSoundTile origin={origin} choice={softSound} />}
        <ToolTile
          subject="relaxedBreathing"
          icon="leaf-outline"
          title={t('help.breathe')}
          subtitle={t('units.minutes', { count: HELP_BREATHING_MIN })}
          onPress={() => navigation.navigate('HelpBreathing')}
        />
      </Columns>
      {hasOwnSound && (
        <Card>
          <PlaybackNotice origin={origin} />
          <VolumeControl origin={origin} />
          <StopHelpSoundButton origin={origin} />
        </Card>
      )}
    </>
  );
}
