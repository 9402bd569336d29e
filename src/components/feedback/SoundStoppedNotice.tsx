import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlaybackState } from '../../hooks/playback/usePlayback';
import { showToast } from '../../hooks/showToast';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDayLabel } from '../../hooks/useDayLabel';
import { useFormatters } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { clearLastPlayingAt } from '../../playback/connectResumeData';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { toLocalDate } from '../../utils/localDate';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { RowText } from '../rows/RowText';
import { AppText } from '../text/AppText';

/** Says when the sound stopped if the last process ended during playback. Playing again dismisses it. */
export function SoundStoppedNotice() {
  const lastPlayingAt = useAppData(data => data.lastPlayingAt);
  const isStopped = usePlaybackState(({ status }) => status === 'stopped');
  return lastPlayingAt !== null && isStopped ? (
    <NoticeCard stoppedAt={new Date(lastPlayingAt)} />
  ) : null;
}

function NoticeCard({ stoppedAt }: { stoppedAt: Date }) {
  const { t } = useTranslation();
  const { formatTime, joinDetails } = useFormatters();
  const { openBatterySettings } = useServices().systemLinks;
  const dayLabel = useDayLabel(toLocalDate(stoppedAt));
  const runClearLastPlayingAt = useAction(clearLastPlayingAt);
  return (
    <Card style={styles.card}>
      <Row>
        <RowText
          title={t('soundStopped.title')}
          subtitle={joinDetails([
            dayLabel,
            t('soundStopped.time', { time: formatTime(stoppedAt) }),
          ])}
        />
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={runClearLastPlayingAt}
        />
      </Row>
      <AppText variant="label" weight="regular" color={colors.textBody}>
        {t(
          openBatterySettings
            ? 'soundStopped.batteryMessage'
            : 'soundStopped.message',
        )}
      </AppText>
      {openBatterySettings && (
        <BatterySettingsButton openSettings={openBatterySettings} />
      )}
    </Card>
  );
}

function BatterySettingsButton({
  openSettings,
}: {
  openSettings(): Promise<void>;
}) {
  const { t } = useTranslation();
  const { startAction: runOpenSettings } = useAsyncAction(
    () => openSettings(),
    {
      operation: 'systemLinks.openBatterySettings',
      onError: () => showToast(t('soundStopped.settingsFailed'), 'error'),
    },
  );
  return (
    <Button
      variant="secondary"
      icon="battery-half-outline"
      label={t('soundStopped.openSettings')}
      onPress={runOpenSettings}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    borderColor: colors.warningOutline,
    backgroundColor: colors.warningTint,
  },
});
