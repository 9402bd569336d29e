import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ResponseCurve } from '../../components/charts/ResponseCurve';
import { NotchWidthSlider } from '../../components/controls/NotchWidthSlider';
import { Card } from '../../components/layout/Card';
import { VolumeSlider } from '../../components/playback/VolumeSlider';
import { AppText } from '../../components/text/AppText';
import type { NoiseType } from '../../domain/schemas/sound';
import { hasAudibleLayer } from '../../domain/sound/audibleLayers';
import { listLayers } from '../../domain/sound/layers';
import { useSelectionControls } from '../../hooks/playback/useSelectionControls';
import { useVolume } from '../../hooks/playback/useVolume';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { IndexedStack } from './IndexedStack';
import { useEditorSound } from './useEditorSound';

const CURVE_HEIGHT = 56;

/** The response curve, volume and notch width of the noise. It has one height for every noise type. */
export function NoiseCard() {
  const { changeSound } = useSelectionControls('sounds');
  const sound = useEditorSound(editorSound => editorSound);
  const [dragWidthOct, setDragWidthOct] = useState<number | null>(null);
  const isMuted = !hasAudibleLayer(sound, 'noise');

  function commitWidth(notchWidthOct: number) {
    setDragWidthOct(null);
    changeSound({ notchWidthOct });
  }

  return (
    <Card style={styles.card}>
      <ResponseCurve
        {...sound}
        isMuted={isMuted}
        height={CURVE_HEIGHT}
        notchWidthOct={dragWidthOct ?? sound.notchWidthOct}
      />
      <NoiseVolumeSlider />
      <IndexedStack
        visibleKey={isMuted ? 'muted' : sound.noiseType}
        views={{
          notched: (
            <>
              <NotchWidthSlider
                value={sound.notchWidthOct}
                onChange={setDragWidthOct}
                onCommit={commitWidth}
              />
              <NoiseDescription name="notched" />
            </>
          ),
          narrowband: <NoiseDescription name="narrowband" />,
          white: <NoiseDescription name="white" />,
          pink: <NoiseDescription name="pink" />,
          brown: <NoiseDescription name="brown" />,
          muted: <NoiseDescription name="muted" />,
        }}
      />
    </Card>
  );
}

const NoiseVolumeSlider = memo(function NoiseVolume() {
  const { t } = useTranslation();
  const isMix = useEditorSound(sound => listLayers(sound).length > 1);
  return (
    <VolumeSlider
      {...useVolume('sounds')}
      label={t(isMix ? 'player.noise' : 'common.volume')}
    />
  );
});

const NoiseDescription = memo(function Description({
  name,
}: {
  name: NoiseType | 'muted';
}) {
  const { t } = useTranslation();
  const text = t(`sounds.description.${name}`);
  return name === 'notched' ? (
    <AppText variant="caption" color={colors.textSecondary}>
      {text}
    </AppText>
  ) : (
    <View style={styles.description}>
      <AppText
        variant="label"
        weight="regular"
        align="center"
        color={colors.textBody}
      >
        {text}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  description: {
    flexGrow: 1,
    justifyContent: 'center',
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surface,
  },
});
