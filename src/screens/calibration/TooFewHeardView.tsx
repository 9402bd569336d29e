import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { IconList } from '../../components/rows/IconList';
import { PageTitle } from '../../components/text/PageTitle';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** Ends a run in which the two ears shared too few audible frequencies. */
export function TooFewHeardView({ onRestart }: { onRestart(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useAnnouncement(t('calibration.unheard.title'));

  return (
    <HeroScreen
      subject="wind"
      header={<ScreenHeader />}
      footer={
        <>
          <Button
            label={t('doctorAdvice.title')}
            onPress={() => navigation.navigate('DoctorAdvice')}
          />
          <Button
            variant="text"
            label={t('calibration.repeat')}
            onPress={onRestart}
          />
        </>
      }
    >
      <PageTitle
        title={t('calibration.unheard.title')}
        subtitle={t('calibration.balance.unknown')}
      />
      <Card>
        <IconList
          items={[
            {
              icon: 'shield-checkmark-outline',
              text: t('calibration.unheard.unchanged'),
            },
            {
              icon: 'headset-outline',
              text: t('guidedMatch.unheard.headphones'),
            },
            { icon: 'medkit-outline', text: t('calibration.unheard.doctor') },
          ]}
        />
      </Card>
    </HeroScreen>
  );
}
