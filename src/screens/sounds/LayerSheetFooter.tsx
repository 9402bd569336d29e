import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Row } from '../../components/layout/Row';
import { PlayButton } from '../../components/playback/PlayButton';
import { useIsPlaying, usePlayback } from '../../hooks/playback/usePlayback';
import { useSelectionControls } from '../../hooks/playback/useSelectionControls';
import { sizes } from '../../theme/layout';

/** Lets the user hear a layer while its sheet covers the other play controls. */
export function LayerSheetFooter({ onDone }: { onDone(): void }) {
  const { t } = useTranslation();
  const playback = usePlayback();
  const { startPlayback } = useSelectionControls('sounds');
  const isPlaying = useIsPlaying('sounds');
  return (
    <Row>
      <PlayButton
        label={t(isPlaying ? 'common.pause' : 'common.play')}
        isPlaying={isPlaying}
        size={sizes.button}
        onPress={isPlaying ? playback.pause : startPlayback}
      />
      <Button label={t('common.done')} style={styles.done} onPress={onDone} />
    </Row>
  );
}

const styles = StyleSheet.create({
  done: { flex: 1 },
});
