import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { NotchWidthSlider } from '../../components/NotchWidthSlider';
import { ResponseCurve } from '../../components/ResponseCurve';
import { VolumeSlider } from '../../components/VolumeSlider';
import { useAppData } from '../../hooks/useAppData';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { useMusicPlayer } from './useMusicPlayer';

export function MusicFilterCard({ centerHz }: { centerHz: number }) {
  const { t } = useTranslation();
  const settings = useAppData(data => data.settings);
  const { previewSettings, saveSettings } = useMusicPlayer();
  const [dragWidthOct, setDragWidthOct] = useState<number | null>(null);

  function commitWidth(musicNotchWidthOct: number) {
    setDragWidthOct(null);
    saveSettings({ musicNotchWidthOct });
  }

  return (
    <Card style={styles.card}>
      <ResponseCurve
        noiseType="notched"
        centerHz={centerHz}
        notchWidthOct={dragWidthOct ?? settings.musicNotchWidthOct}
      />
      <VolumeSlider
        label={t('common.volume')}
        value={settings.musicVolume}
        onChange={musicVolume => previewSettings({ musicVolume })}
        onCommit={musicVolume => saveSettings({ musicVolume })}
      />
      <NotchWidthSlider
        value={settings.musicNotchWidthOct}
        onChange={setDragWidthOct}
        onCommit={commitWidth}
      />
      <AppText variant="caption" color={colors.textSecondary}>
        {t('sounds.description.notched')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
