import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { IconList } from '../../components/rows/IconList';
import { useHasHeadphones } from '../../hooks/playback/useHasHeadphones';

interface CalibrationIntroProps {
  isAfterInvalidRun: boolean;
  onStart(): void;
}

export function CalibrationIntro({
  isAfterInvalidRun,
  onStart,
}: CalibrationIntroProps) {
  const { t } = useTranslation();
  const hasHeadphones = useHasHeadphones();
  return (
    <Screen
      header={<ScreenHeader title={t('more.Calibration.title')} />}
      footer={
        <>
          {hasHeadphones === false && (
            <Notice
              variant="warning"
              icon="headset-outline"
              message={t('calibration.needsHeadphones')}
            />
          )}
          <Button
            label={t('calibration.start')}
            isDisabled={!hasHeadphones}
            onPress={onStart}
          />
        </>
      }
    >
      {isAfterInvalidRun && (
        <Notice variant="warning" message={t('calibration.voided')} />
      )}
      <EmptyState
        subject="white"
        title={t('calibration.introTitle')}
        message={t('calibration.introMessage')}
      />
      <Card>
        <IconList
          items={[
            { icon: 'home-outline', text: t('calibration.prepare.room') },
            {
              icon: 'headset-outline',
              text: t('calibration.prepare.headphones'),
            },
            {
              icon: 'volume-medium-outline',
              text: t('calibration.prepare.volume'),
            },
          ]}
        />
      </Card>
    </Screen>
  );
}
