import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { DefaultPitchNotice } from '../../components/playback/DefaultPitchNotice';
import { getProfileTuning } from '../../domain/sound/tuning';
import { isCurrentOrigin } from '../../hooks/playback/usePlayback';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import type { StackScreenProps } from '../../navigation/routes';
import {
  importMusicFile,
  type MusicImportError,
} from '../../state/musicActions';
import { MusicFilterCard } from './MusicFilterCard';
import { MusicTransport } from './MusicTransport';
import { useMusicPlayer } from './useMusicPlayer';

export function NotchedMusicScreen({
  navigation,
}: StackScreenProps<'NotchedMusic'>) {
  const { t } = useTranslation();
  const { formatFrequency } = useFormatters();
  const runtime = useRuntime();
  const musicFile = useAppData(data => data.musicFile);
  const profile = useAppData(data => data.profile);
  const { playFile } = useMusicPlayer();
  const [isImporting, setIsImporting] = useState(false);
  const [error, setError] = useState<MusicImportError | null>(null);
  const { centerHz } = getProfileTuning(profile);

  async function chooseFile() {
    setIsImporting(true);
    const result = await importMusicFile(runtime);
    setIsImporting(false);
    setError(result.status === 'failed' ? result.error : null);
    if (result.status !== 'imported') {
      return;
    }
    // During a slow copy, the user may have left and started another sound.
    if (navigation.isFocused()) {
      playFile(result.musicFile, 0);
    } else if (isCurrentOrigin(runtime.playback, 'music')) {
      // The import has deleted the file that is playing.
      runtime.playback.stop();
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
            onPress={chooseFile}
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
