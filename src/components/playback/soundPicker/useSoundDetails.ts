import { useTranslation } from 'react-i18next';
import type { SoundChoice } from '../../../domain/schemas/sound';
import { useSoundLabels } from '../../../hooks/playback/useSoundLabels';
import { useAppData } from '../../../hooks/useAppData';
import { useFormatters } from '../../../hooks/useLocale';
import { toLocalDate } from '../../../utils/localDate';

/** Returns what tells `choice` from others: its folder, layers and pitch, and its date if its name is shared. */
export function useSoundDetails({ sound, presetId }: SoundChoice): string {
  const { t } = useTranslation();
  const { formatDate, joinDetails } = useFormatters();
  const { getPitchLabel, listLayerNames } = useSoundLabels();
  const presets = useAppData(data => data.presets);
  const folders = useAppData(data => data.folders);
  const preset = presets.find(({ id }) => id === presetId);
  const isNameShared = presets.some(
    other => other !== preset && other.name === preset?.name,
  );

  return joinDetails([
    folders.find(({ id }) => id === preset?.folderId)?.name ?? null,
    ...(presetId === null ? [] : listLayerNames(sound)),
    getPitchLabel(sound),
    preset && isNameShared
      ? t('soundPicker.savedOn', {
          date: formatDate(toLocalDate(new Date(preset.createdAt)), 'medium'),
        })
      : null,
  ]);
}
