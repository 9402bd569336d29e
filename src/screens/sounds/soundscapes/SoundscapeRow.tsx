import { Columns } from '../../../components/layout/Columns';
import { SOUNDSCAPES } from '../../../domain/sound/soundscapes';
import { createRange } from '../../../utils/math';
import { SoundscapeCard } from './SoundscapeCard';
import type { SoundscapePlayback } from './useSoundscapePlayback';

const COLUMN_COUNT = 2;

export const SOUNDSCAPE_ROW_INDICES = createRange(
  Math.ceil(SOUNDSCAPES.length / COLUMN_COUNT),
);

interface SoundscapeRowProps extends SoundscapePlayback {
  rowIndex: number;
}

/** One row of the grid of soundscapes. */
export function SoundscapeRow({ rowIndex, ...cardProps }: SoundscapeRowProps) {
  const startIndex = rowIndex * COLUMN_COUNT;
  return (
    <Columns>
      {SOUNDSCAPES.slice(startIndex, startIndex + COLUMN_COUNT).map(
        soundscape => (
          <SoundscapeCard
            {...cardProps}
            key={soundscape.id}
            soundscape={soundscape}
          />
        ),
      )}
    </Columns>
  );
}
