import { type ComponentProps, type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme/colors';
import { ResponseCurve } from '../charts/ResponseCurve';
import { NotchWidthSlider } from '../controls/NotchWidthSlider';
import { Card } from '../layout/Card';
import { AppText } from '../text/AppText';

interface FilterCardProps extends PropsWithChildren {
  spectrum: Omit<ComponentProps<typeof ResponseCurve>, 'height'>;
  gap: number;
  /** Called only on release, because each new width rebuilds the audio filter. */
  onWidthCommit(notchWidthOct: number): void;
}

/** A response curve that follows its notch width slider. `children` is the volume slider. */
export function FilterCard({
  spectrum,
  gap,
  onWidthCommit,
  children,
}: FilterCardProps) {
  const { t } = useTranslation();
  const [dragWidthOct, setDragWidthOct] = useState<number | null>(null);

  function commitWidth(notchWidthOct: number) {
    setDragWidthOct(null);
    onWidthCommit(notchWidthOct);
  }

  return (
    <Card style={{ gap }}>
      <ResponseCurve
        {...spectrum}
        notchWidthOct={dragWidthOct ?? spectrum.notchWidthOct}
      />
      {children}
      <NotchWidthSlider
        value={spectrum.notchWidthOct}
        onChange={setDragWidthOct}
        onCommit={commitWidth}
      />
      <AppText variant="caption" color={colors.textSecondary}>
        {t('sounds.description.notched')}
      </AppText>
    </Card>
  );
}
