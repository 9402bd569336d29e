import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import {
  getHighestVolume,
  type PlaybackOrigin,
} from '../../domain/sound/origins';
import {
  getMaxVolume,
  MIN_STEP_VOLUME,
  type VolumeStep,
} from '../../domain/sound/volume';
import { useVolumeFormatter } from '../../hooks/playback/useVolumeFormatter';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { stepVolume } from '../../playback/soundActions';
import { colors } from '../../theme/colors';
import { sizes } from '../../theme/layout';
import { PressableScale } from '../controls/PressableScale';
import { IconDisc } from '../icons/IconDisc';
import { Row } from '../layout/Row';
import { VolumeCapDialog } from './VolumeCapDialog';

const STEP_ICONS = { quieter: 'remove', louder: 'add' } as const;

interface VolumeStepperProps extends PropsWithChildren {
  origin: PlaybackOrigin;
}

/** Puts `children` between two buttons that change all layers of `origin` by 1 dB. */
export function VolumeStepper({ origin, children }: VolumeStepperProps) {
  const { t } = useTranslation();
  const formatVolume = useVolumeFormatter();
  const volume = useAppData(data => getHighestVolume(data.settings, origin));
  const maxVolume = useAppData(data => getMaxVolume(data.settings));
  const runStepVolume = useAction(stepVolume);
  const [isWarningVisible, setIsWarningVisible] = useState(false);

  function handlePress(step: VolumeStep) {
    if (step === 'louder' && volume === maxVolume) {
      setIsWarningVisible(true);
      return;
    }
    const result = runStepVolume(origin, step);
    if (result.isSaved) {
      AccessibilityInfo.announceForAccessibility(formatVolume(result.value));
    }
  }

  function renderButton(step: VolumeStep, isDisabled: boolean) {
    return (
      <PressableScale
        role="button"
        aria-label={t(`player.${step}`)}
        disabled={isDisabled}
        style={isDisabled && styles.disabled}
        onPress={() => handlePress(step)}
      >
        <IconDisc
          color={colors.textPrimary}
          name={STEP_ICONS[step]}
          size={sizes.touchTarget}
        />
      </PressableScale>
    );
  }

  return (
    <Row isAlwaysLtr>
      {renderButton('quieter', volume <= MIN_STEP_VOLUME)}
      <View style={styles.content}>{children}</View>
      {renderButton('louder', volume === 1)}
      <VolumeCapDialog
        isVisible={isWarningVisible}
        onDismiss={() => setIsWarningVisible(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  disabled: { opacity: 0.4 },
});
