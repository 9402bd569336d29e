import { type ComponentProps, type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_NOTCH_WIDTH_OCT,
  MIN_NOTCH_WIDTH_OCT,
} from '../../domain/schemas/sound';
import { colors } from '../../theme/colors';
import { ResponseCurve } from '../charts/ResponseCurve';
import { LabeledSlider } from '../controls/LabeledSlider';
import { Card } from '../layout/Card';
import { AppText } from '../text/AppText';

const WIDTH_STEP_OCT = 0.1;
/** Without the width slider the curve takes its space, so the content below does not move. */
const TALL_CURVE_HEIGHT = 124;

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
  const isNotched = spectrum.noiseType === 'notched';

  function commitWidth(notchWidthOct: number) {
    setDragWidthOct(null);
    onWidthCommit(notchWidthOct);
  }

  return (
    <Card style={{ gap }}>
      <ResponseCurve
        {...spectrum}
        height={isNotched ? undefined : TALL_CURVE_HEIGHT}
        notchWidthOct={dragWidthOct ?? spectrum.notchWidthOct}
      />
      {children}
      {isNotched && (
        <LabeledSlider
          label={t('sound.notchWidth')}
          value={spectrum.notchWidthOct}
          minimumValue={MIN_NOTCH_WIDTH_OCT}
          maximumValue={MAX_NOTCH_WIDTH_OCT}
          step={WIDTH_STEP_OCT}
          formatValue={widthOct => t('units.octaves', { count: widthOct })}
          onChange={setDragWidthOct}
          onCommit={commitWidth}
        />
      )}
      <AppText variant="caption" color={colors.textSecondary}>
        {t(`sounds.description.${spectrum.noiseType}`)}
      </AppText>
    </Card>
  );
}
