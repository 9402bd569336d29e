import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { DefaultPitchNotice } from '../../components/playback/DefaultPitchNotice';
import { getProfileTuning } from '../../domain/sound/tuning';
import { isCurrentOrigin, usePlayback } from '../../hooks/playback/usePlayback';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useLocale';
import type { StackScreenProps } from '../../navigation/routes';
import { playMusicFile } from '../../playback/musicPlayback';
import {
  importMusicFile,
  type MusicImportError,
  type MusicImportResult,
} from '../../state/musicActions';
import { MusicFilterCard } from './MusicFilterCard';
import { MusicTransport } from './MusicTransport';

export function NotchedMusicScreen({
  navigation,
}: StackScreenProps<'NotchedMusic'>) {
  const { t } = useTranslation();
  const { formatFrequency } = useFormatters();
  const playback = usePlayback();
  const musicFile = useAppData(data => data.songs[0]);
  const profile = useAppData(data => data.profile);
  const runPlayMusicFile = useAction(playMusicFile);
  const { startAction: runImportMusicFile, isPending: isImporting } =
    useAsyncAction(importMusicFile, {
      operation: 'music.import',
      onSuccess: handleImportResult,
    });
  const [error, setError] = useState<MusicImportError | null>(null);
  const { centerHz } = getProfileTuning(profile);

  function handleImportResult(result: MusicImportResult) {
    setError(result.status === 'failed' ? result.error : null);
    if (result.status !== 'imported') {
      return;
    }
    // During a slow copy, the user may have left and started another sound.
    if (navigation.isFocused()) {
      runPlayMusicFile(result.musicFile, 0);
    } else if (isCurrentOrigin(playback, 'music')) {
      // The import has deleted the file that is playing.
      playback.stop();
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('more.NotchedMusic.title')} />}
      footer={
        <>
          {error && (
            <Notice
              variant="error"
              message={t(
                error === 'saveFailed'
                  ? 'common.saveFailed'
                  : `music.error.${error}`,
              )}
            />
          )}
          <Button
            variant={musicFile ? 'secondary' : 'primary'}
            icon="musical-notes"
            label={t(musicFile ? 'music.chooseAnother' : 'music.choose')}
            isLoading={isImporting}
            onPress={runImportMusicFile}
          />
        </>
      }
    >
      {musicFile ? (
        <>
          <MusicTransport key={musicFile.fileName} musicFile={musicFile} />
          <MusicFilterCard centerHz={centerHz} />
        </>
      ) : (
        <EmptyState
          subject="music"
          title={t('more.NotchedMusic.description')}
          message={t('music.emptyMessage', {
            pitch: formatFrequency(centerHz),
          })}
        />
      )}
      <DefaultPitchNotice />
    </Screen>
  );
}
