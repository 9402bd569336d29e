import { ResponseCurve } from '../../components/charts/ResponseCurve';
import type { MusicNotch } from '../../domain/music/musicNotch';
import { getProfileTuning } from '../../domain/sound/tuning';
import { useAppData } from '../../hooks/useAppData';

/** Plots each notch of the music, named after its ear when there are two. */
export function NotchCurve({
  centerHz,
  secondCenterHz,
  notchWidthOct,
}: MusicNotch) {
  const profile = useAppData(data => data.profile);
  const tuning =
    secondCenterHz === undefined ? { centerHz } : getProfileTuning(profile);
  return (
    <ResponseCurve
      {...tuning}
      noiseType="notched"
      notchWidthOct={notchWidthOct}
    />
  );
}
