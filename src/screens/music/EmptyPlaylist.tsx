import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { DefaultPitchNotice } from '../../components/playback/DefaultPitchNotice';
import { AppText } from '../../components/text/AppText';
import { colors } from '../../theme/colors';
import { ImportProgress } from './ImportProgress';
import { NotchCurve } from './NotchCurve';
import { useAddMusicButton } from './useAddMusicButton';
import { useMusicNotch } from './useMusicNotch';

export function EmptyPlaylist({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const { notch, pitchText } = useMusicNotch();
  const addButtonProps = useAddMusicButton();
  return (
    <HeroScreen
      subject="music"
      header={header}
      footer={
        <>
          <ImportProgress />
          <Button {...addButtonProps} />
        </>
      }
    >
      <AppText role="heading" variant="section" align="center">
        {t('more.NotchedMusic.description')}
      </AppText>
      <AppText align="center" color={colors.textBody}>
        {t('music.emptyMessage', { pitch: pitchText })}
      </AppText>
      <Card>
        <NotchCurve {...notch} />
      </Card>
      <DefaultPitchNotice />
      <AppText variant="caption" align="center" color={colors.textSecondary}>
        {t('music.formats')}
      </AppText>
    </HeroScreen>
  );
}
