import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { OptionTile } from '../../../components/controls/OptionTile';
import { LockIcon } from '../../../components/icons/LockIcon';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { AMBIENCE_ICONS } from '../../../components/playback/layerIcons';
import {
  type AmbienceId,
  MAX_AMBIENCE_COUNT,
  type Sound,
} from '../../../domain/schemas/sound';
import { listAmbiences } from '../../../domain/sound/layers';
import { addAmbience, removeAmbience } from '../../../domain/sound/mixer';
import { showToast } from '../../../hooks/showToast';
import { useAction } from '../../../hooks/useAction';
import { editSound } from '../../../state/selectionActions';
import { LayerSheetFooter } from '../LayerSheetFooter';
import { useEditorSound } from '../useEditorSound';
import { usePremiumLayerSheet } from '../useSheet';
import { AmbienceGrid } from './AmbienceGrid';
import { AmbienceMixer } from './AmbienceMixer';

function listAmbienceIds(sound: Sound): AmbienceId[] {
  return listAmbiences(sound).map(({ ambience }) => ambience);
}

export function AmbienceOption() {
  const { t } = useTranslation();
  const runEditSound = useAction(editSound);
  const selectedIds = useEditorSound(useShallow(listAmbienceIds));
  const [firstId] = selectedIds;
  const { isLocked, openSheet, sheetProps, requirePremium } =
    usePremiumLayerSheet(firstId !== undefined);

  function formatSelection(): string | null {
    if (selectedIds.length > 1) {
      return t('sounds.mixer.activeCount', { layerCount: selectedIds.length });
    }
    return firstId ? t(`sound.ambienceName.${firstId}`) : null;
  }

  function toggleAmbience(id: AmbienceId) {
    if (selectedIds.includes(id)) {
      runEditSound(sound => removeAmbience(sound, id));
    } else if (selectedIds.length === MAX_AMBIENCE_COUNT) {
      showToast(t('sounds.mixer.full'), 'error');
    } else {
      requirePremium(() => runEditSound(sound => addAmbience(sound, id)));
    }
  }

  return (
    <>
      <OptionTile
        icon={AMBIENCE_ICONS[firstId ?? 'none']}
        label={t('sounds.ambience')}
        value={formatSelection()}
        badge={isLocked && <LockIcon />}
        onPress={openSheet}
      />
      <BottomSheet
        {...sheetProps}
        title={t('sounds.ambience')}
        subtitle={t('sounds.mixer.subtitle')}
        footer={<LayerSheetFooter onDone={sheetProps.onDismiss} />}
      >
        <AmbienceGrid
          selectedIds={selectedIds}
          isLocked={isLocked}
          onToggle={toggleAmbience}
        />
        <AmbienceMixer selectedIds={selectedIds} />
      </BottomSheet>
    </>
  );
}
