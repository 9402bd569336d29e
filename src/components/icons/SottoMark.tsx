import Svg, { Path } from 'react-native-svg';
import { MARK_PATH, MARK_VIEW_BOX } from '../../theme/artwork';

const HEIGHT_RATIO = 0.6;

interface SottoMarkProps {
  width: number;
  color: string;
}

export function SottoMark({ width, color }: SottoMarkProps) {
  return (
    <Svg
      aria-hidden
      width={width}
      height={width * HEIGHT_RATIO}
      viewBox={MARK_VIEW_BOX}
    >
      <Path
        d={MARK_PATH}
        fill="none"
        stroke={color}
        strokeWidth={3.4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
