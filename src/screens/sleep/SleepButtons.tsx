import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Columns } from '../../components/layout/Columns';
import {
  usePlayback,
  usePlaybackState,
} from '../../hooks/playback/usePlayback';
import { useSelectionControls } from '../../hooks/playback/useSelectionControls';

export function SleepButtons({ isActive }: { isActive: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const playback = usePlayback();
  const { startPlayback } = useSelectionControls('sleep');
  const status = usePlaybackState(state => state.status);

  if (!isActive) {
    return (
      <Columns>
        <Button
          variant="sleep"
          icon="play"
          label={t('common.play')}
          onPress={startPlayback}
        />
        <Button
          variant="sleep"
          label={t('common.done')}
          onPress={navigation.goBack}
        />
      </Columns>
    );
  }
  return (
    <Columns>
      {status === 'paused' && (
        <Button
          variant="sleep"
          icon="play"
          label={t('common.play')}
          onPress={playback.resume}
        />
      )}
      {status === 'failed' && (
        <Button
          variant="sleep"
          icon="refresh"
          label={t('common.retry')}
          onPress={playback.resume}
        />
      )}
      <Button
        variant="sleep"
        icon="stop"
        label={t('common.stop')}
        onPress={playback.stop}
      />
    </Columns>
  );
}
