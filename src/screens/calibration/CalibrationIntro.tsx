import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { Card } from '../../components/layout/Card';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { IconList } from '../../components/rows/IconList';
import { PageTitle } from '../../components/text/PageTitle';
import { useHasHeadphones } from '../../hooks/playback/useHasHeadphones';
import { usePremiumGate } from '../../hooks/usePremiumGate';

interface CalibrationIntroProps {
  isAfterInvalidRun: boolean;
  onStart(): void;
}

export function CalibrationIntro({
  isAfterInvalidRun,
  onStart,
}: CalibrationIntroProps) {
  const { t } = useTranslation();
  const { isPremium, requirePremium } = usePremiumGate();
  const hasHeadphones = useHasHeadphones();
  return (
    <HeroScreen
      subject="wind"
      header={<ScreenHeader />}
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
            isLocked={!isPremium}
            onPress={() => requirePremium(onStart)}
          />
        </>
      }
    >
      <PageTitle
        title={t('calibration.introTitle')}
        subtitle={t('calibration.introMessage')}
      />
      {isAfterInvalidRun && (
        <Notice variant="warning" message={t('calibration.voided')} />
      )}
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
    </HeroScreen>
  );
}
