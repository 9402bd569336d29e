import { useTranslation } from 'react-i18next';
import { getMusicNotch } from '../../domain/music/musicNotch';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useLocale';

/** Returns the notch with its texts: "2,000 Hz and 8,000 Hz" and "1 octave". */
export function useMusicNotch() {
  const { t } = useTranslation();
  const { formatFrequency } = useFormatters();
  const profile = useAppData(data => data.profile);
  const notchWidthOct = useAppData(data => data.settings.musicNotchWidthOct);
  const notch = getMusicNotch(profile, notchWidthOct);
  const first = formatFrequency(notch.centerHz);
  return {
    notch,
    pitchText:
      notch.secondCenterHz === undefined
        ? first
        : t('music.pitchPair', {
            first,
            second: formatFrequency(notch.secondCenterHz),
          }),
    widthText: t('units.octaves', { count: notchWidthOct }),
  };
}
