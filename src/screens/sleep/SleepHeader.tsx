import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Icon } from '../../components/icons/Icon';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { useIsPlaying } from '../../hooks/playback/usePlayback';
import { useIsLargeText, useIsShortScreen } from '../../hooks/useBreakpoints';
import { sizes, spacing } from '../../theme/layout';

export function SleepHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPlaying = useIsPlaying('sleep');
  const isLargeText = useIsLargeText();
  const isShortScreen = useIsShortScreen();
  const title = (
    <AppText role="heading" variant="heading" align="center">
      {t('sleep.title')}
    </AppText>
  );

  return (
    <>
      <Row gap={spacing.sm}>
        <View style={[styles.side, styles.start]}>
          <IconButton
            icon="chevron-down"
            label={t(isPlaying ? 'sleep.leave' : 'common.close')}
            onPress={navigation.goBack}
          />
        </View>
        {!isLargeText && (
          <View style={styles.title}>
            {!isShortScreen && <Icon name="moon" />}
            {title}
          </View>
        )}
        <View style={[styles.side, styles.end]}>
          <Button
            label={t('help.title')}
            style={styles.helpButton}
            onPress={() => navigation.navigate('Help', { palette: 'sleep' })}
          />
        </View>
      </Row>
      {isLargeText && title}
    </>
  );
}

const styles = StyleSheet.create({
  // Equal sides keep the title centered.
  side: { flex: 1, minWidth: 2 * sizes.touchTarget },
  start: { alignItems: 'flex-start' },
  end: { alignItems: 'flex-end' },
  title: { flexShrink: 1, alignItems: 'center' },
  helpButton: { minHeight: sizes.touchTarget, paddingVertical: 0 },
});
