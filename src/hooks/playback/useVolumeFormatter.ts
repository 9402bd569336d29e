import { useFormatters } from '../useLocale';

/** A step of 1 dB changes a volume by about a twentieth of its value. */
function getFractionDigitCount(volume: number): number {
  if (volume >= 0.2) {
    return 0;
  }
  return volume >= 0.02 ? 1 : 2;
}

/** Returns a percent formatter that is precise enough to show every step of 1 dB. */
export function useVolumeFormatter(): (volume: number) => string {
  const { formatNumber, isolateText } = useFormatters();
  return volume =>
    isolateText(
      formatNumber(volume, {
        style: 'percent',
        maximumFractionDigits: getFractionDigitCount(volume),
      }),
    );
}
