import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NotchWidthSlider } from '../../components/controls/NotchWidthSlider';
import { Card } from '../../components/layout/Card';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import type { OverlayControlProps } from '../../components/overlays/Overlay';
import { AppText } from '../../components/text/AppText';
import { useAction } from '../../hooks/useAction';
import { updateSettings } from '../../state/settingsActions';
import { colors } from '../../theme/colors';
import { NotchCurve } from './NotchCurve';
import { useMusicNotch } from './useMusicNotch';

export function NotchSheet(overlayProps: OverlayControlProps) {
  const { t } = useTranslation();
  const { notch } = useMusicNotch();
  const runUpdateSettings = useAction(updateSettings);
  const [dragWidthOct, setDragWidthOct] = useState<number | null>(null);

  function commitWidth(musicNotchWidthOct: number) {
    setDragWidthOct(null);
    runUpdateSettings({ musicNotchWidthOct });
  }

  return (
    <BottomSheet {...overlayProps} title={t('music.notch.title')}>
      <Card>
        <NotchCurve
          {...notch}
          notchWidthOct={dragWidthOct ?? notch.notchWidthOct}
        />
      </Card>
      <NotchWidthSlider
        value={notch.notchWidthOct}
        onChange={setDragWidthOct}
        onCommit={commitWidth}
      />
      <AppText variant="caption" color={colors.textSecondary}>
        {t(
          notch.secondCenterHz === undefined
            ? 'music.notch.onePitch'
            : 'music.notch.twoPitches',
        )}
      </AppText>
    </BottomSheet>
  );
}
