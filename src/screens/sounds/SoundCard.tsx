import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { NotchWidthSlider } from '../../components/NotchWidthSlider';
import { ResponseCurve } from '../../components/ResponseCurve';
import { VolumeSlider } from '../../components/VolumeSlider';
import { useAppData } from '../../hooks/useAppData';
import { useSelectionControls } from '../../hooks/useSelectionControls';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';

/**
 * Without the width slider the curve takes its space, so that the presets below
 * do not move under the finger when one of another type is played.
 */
const TALL_CURVE_HEIGHT = 124;

/** The response curve of the shown sound, with the sliders that shape it. */
export function SoundCard() {
  const { t } = useTranslation();
  const { changeSound, getVolumeHandlers } = useSelectionControls('sounds');
  const sound = useAppData(data => data.settings.editorSelection.sound);
  const [dragWidthOct, setDragWidthOct] = useState<number | null>(null);
  const isNotched = sound.noiseType === 'notched';

  function commitWidth(notchWidthOct: number) {
    setDragWidthOct(null);
    changeSound({ notchWidthOct });
  }

  return (
    <Card style={styles.card}>
      <ResponseCurve
        {...sound}
        height={isNotched ? undefined : TALL_CURVE_HEIGHT}
        notchWidthOct={dragWidthOct ?? sound.notchWidthOct}
      />
      <VolumeSlider
        {...getVolumeHandlers('volume')}
        label={t('common.volume')}
        value={sound.volume}
      />
      {isNotched && (
        <NotchWidthSlider
          value={sound.notchWidthOct}
          onChange={setDragWidthOct}
          onCommit={commitWidth}
        />
      )}
      <AppText variant="caption" color={colors.textSecondary}>
        {t(`sounds.description.${sound.noiseType}`)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
