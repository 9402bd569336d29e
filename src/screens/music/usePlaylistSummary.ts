import { useTranslation } from 'react-i18next';
import { calculateTotalBytes } from '../../domain/music/playlist';
import type { Song } from '../../domain/schemas/song';
import { useFormatters } from '../../hooks/useLocale';

const BYTES_IN_MEGABYTE = 1_000_000;
const MEGABYTES_IN_GIGABYTE = 1000;

/** Returns the song count and the storage total: "3 songs · 12 MB". */
export function usePlaylistSummary(songs: readonly Song[]): string {
  const { t } = useTranslation();
  const { formatDecimal, formatNumber, joinDetails } = useFormatters();
  const megabytes = Math.ceil(calculateTotalBytes(songs) / BYTES_IN_MEGABYTE);
  const sizeText =
    megabytes < MEGABYTES_IN_GIGABYTE
      ? t('music.megabytes', { size: formatNumber(megabytes) })
      : t('music.gigabytes', {
          size: formatDecimal(megabytes / MEGABYTES_IN_GIGABYTE),
        });
  return joinDetails([t('music.songCount', { count: songs.length }), sizeText]);
}
