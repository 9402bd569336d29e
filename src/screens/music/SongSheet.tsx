import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Columns } from '../../components/layout/Columns';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import type { Song } from '../../domain/schemas/song';
import { showToast } from '../../hooks/showToast';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppData } from '../../hooks/useAppData';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useLocale';
import { removeSong } from '../../playback/musicPlayback';
import { moveSong } from '../../state/musicActions';

const MOVE_ICONS = {
  up: 'chevron-up',
  down: 'chevron-down',
  top: 'arrow-up',
  bottom: 'arrow-down',
} as const;

interface SongSheetProps {
  /** Undefined hides the sheet. */
  fileName: string | undefined;
  onDismiss(): void;
}

/** Moves or removes one song. It stays open after a move, which is often repeated. */
export function SongSheet({ fileName, onDismiss }: SongSheetProps) {
  const { t } = useTranslation();
  const { isolateText } = useFormatters();
  const songs = useAppData(data => data.songs);
  const [songToRemove, setSongToRemove] = useState<Song>();
  const runMoveSong = useAction(moveSong);
  const { startAction: runRemoveSong } = useAsyncAction(removeSong, {
    operation: 'music.remove',
    onError: () => showToast(t('music.remove.failed'), 'error'),
  });
  const index = songs.findIndex(song => song.fileName === fileName);
  const song = songs[index];
  const positionText = t('music.edit.position', {
    songNumber: index + 1,
    songCount: songs.length,
  });
  useAnnouncement(song ? positionText : null);

  function renderMoveButton(
    direction: keyof typeof MOVE_ICONS,
    toIndex: number,
  ) {
    return (
      <Button
        variant="secondary"
        icon={MOVE_ICONS[direction]}
        label={t(`music.edit.${direction}`)}
        isDisabled={toIndex === index || !songs[toIndex]}
        onPress={() => runMoveSong(index, toIndex)}
      />
    );
  }

  function requestRemoval() {
    setSongToRemove(song);
    onDismiss();
  }

  function confirmRemoval() {
    if (songToRemove) {
      runRemoveSong(songToRemove);
    }
    setSongToRemove(undefined);
  }

  return (
    <>
      <BottomSheet
        isVisible={song !== undefined}
        title={isolateText(song?.title ?? '')}
        subtitle={positionText}
        onDismiss={onDismiss}
      >
        <Columns>
          {renderMoveButton('up', index - 1)}
          {renderMoveButton('down', index + 1)}
        </Columns>
        <Columns>
          {renderMoveButton('top', 0)}
          {renderMoveButton('bottom', songs.length - 1)}
        </Columns>
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('music.remove.confirm')}
          onPress={requestRemoval}
        />
      </BottomSheet>
      <ConfirmDialog
        isDestructive
        isVisible={songToRemove !== undefined}
        title={t('music.remove.title', {
          name: isolateText(songToRemove?.title ?? ''),
        })}
        message={t('music.remove.message')}
        confirmLabel={t('music.remove.confirm')}
        onConfirm={confirmRemoval}
        onDismiss={() => setSongToRemove(undefined)}
      />
    </>
  );
}
