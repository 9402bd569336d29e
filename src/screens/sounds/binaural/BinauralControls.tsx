import { useTranslation } from 'react-i18next';
import {
  RadioGroup,
  type RadioOption,
} from '../../../components/controls/RadioGroup';
import { HeadphoneHint } from '../../../components/playback/HeadphoneHint';
import { BINAURAL_ICONS } from '../../../components/playback/layerIcons';
import { VolumeSlider } from '../../../components/playback/VolumeSlider';
import { AppText } from '../../../components/text/AppText';
import {
  BINAURAL_BEAT_HZ,
  BINAURAL_TYPES,
  type BinauralType,
} from '../../../domain/schemas/sound';
import { useVolume } from '../../../hooks/playback/useVolume';
import { useFormatters } from '../../../hooks/useLocale';
import { colors } from '../../../theme/colors';
import { IndexedStack } from '../IndexedStack';

interface BinauralControlsProps {
  binaural: BinauralType;
  /** Marks the beats that are not playing as premium. */
  isLocked: boolean;
  onSelect(binaural: BinauralType): void;
}

export function BinauralControls({
  binaural,
  isLocked,
  onSelect,
}: BinauralControlsProps) {
  const { t } = useTranslation();
  const { formatFrequency, joinDetails } = useFormatters();
  const volumeProps = useVolume('sounds', 'binaural');

  function createOption(value: BinauralType): RadioOption<BinauralType> {
    if (value === 'none') {
      return { value, icon: BINAURAL_ICONS.none, title: t('common.off') };
    }
    const needsPremium = isLocked && value !== binaural;
    return {
      value,
      icon: needsPremium ? 'lock-closed' : BINAURAL_ICONS[value],
      title: t(`sound.binauralName.${value}`),
      subtitle: joinDetails([
        formatFrequency(BINAURAL_BEAT_HZ[value]),
        needsPremium ? t('common.premium') : null,
      ]),
    };
  }

  return (
    <>
      <Caption text={t('sounds.binauralEvidence')} />
      <HeadphoneHint />
      <RadioGroup
        label={t('sound.binauralBeats')}
        options={BINAURAL_TYPES.map(createOption)}
        selectedValue={binaural}
        onSelect={onSelect}
      />
      <IndexedStack
        visibleKey={binaural === 'none' ? 'off' : 'on'}
        views={{
          off: <Caption text={t('sounds.binauralDescription')} />,
          on: (
            <VolumeSlider {...volumeProps} label={t('sounds.binauralVolume')} />
          ),
        }}
      />
    </>
  );
}

function Caption({ text }: { text: string }) {
  return (
    <AppText variant="caption" align="center" color={colors.textSecondary}>
      {text}
    </AppText>
  );
}
