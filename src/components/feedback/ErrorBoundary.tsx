import { Component, type PropsWithChildren, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import {
  usePlayback,
  usePlaybackState,
} from '../../hooks/playback/usePlayback';
import { RuntimeContext } from '../../hooks/useRuntime';
import type { Logger } from '../../services/Logger';
import { Button } from '../controls/Button';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

/** Sound outlives the screens, so it needs a control here. */
function StopButton() {
  const { t } = useTranslation();
  const playback = usePlayback();
  const isStopped = usePlaybackState(({ status }) => status === 'stopped');
  return isStopped ? null : (
    <Button
      variant="secondary"
      icon="stop"
      label={t('player.stopSound')}
      onPress={playback.stop}
    />
  );
}

function ErrorScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  const hasRuntime = useContext(RuntimeContext) !== null;
  return (
    <Screen
      footer={
        <>
          {hasRuntime && <StopButton />}
          <Button label={t('common.retry')} onPress={onRetry} />
        </>
      }
    >
      <EmptyState
        subject="rain"
        title={t('common.error.title')}
        message={t('common.error.message')}
      />
    </Screen>
  );
}

/** Replaces `children` with an error screen when one of them throws while rendering. */
export class ErrorBoundary extends Component<
  PropsWithChildren<{ logger: Logger }>,
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: Error) {
    this.props.logger.logError('render', error);
  }

  override render() {
    return this.state.hasError ? (
      <ErrorScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
