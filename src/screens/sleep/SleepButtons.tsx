import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Columns } from '../../components/layout/Columns';
import {
  usePlayback,
  usePlaybackState,
} from '../../hooks/playback/usePlayback';
import { useSelectionControls } from '../../hooks/playback/useSelectionControls';

interface SleepButtonsProps {
  isActive: boolean;
  hasSound: boolean;
}

export function SleepButtons({ isActive, hasSound }: SleepButtonsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const playback = usePlayback();
  const { startPlayback } = useSelectionControls('sleep');
  const status = usePlaybackState(state => state.status);

  if (!isActive) {
    return (
      <Columns>
        {hasSound && (
          <Button
            icon="play"
            label={t('common.play')}
            onPress={startPlayback}
          />
        )}
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </Columns>
    );
  }
  return (
    <Columns>
      {status === 'paused' && (
        <Button
          icon="play"
          label={t('common.play')}
          onPress={playback.resume}
        />
      )}
      {status === 'failed' && (
        <Button
          icon="refresh"
          label={t('common.retry')}
          onPress={playback.resume}
        />
      )}
      <Button icon="stop" label={t('common.stop')} onPress={playback.stop} />
    </Columns>
  );
}
