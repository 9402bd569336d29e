import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/text/AppText';
import { PageTitle } from '../../components/text/PageTitle';
import type { AppData } from '../../domain/schemas/appData';
import {
  getProfileTuning,
  hasMatchedPitch,
  isTunedNoiseType,
  needsRetuning,
} from '../../domain/sound/tuning';
import { useAppData } from '../../hooks/useAppData';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { TEXT_VARIANTS } from '../../theme/typography';
import { IndexedStack } from './IndexedStack';

function getSubtitleKey({ profile, settings }: AppData) {
  const { sound } = settings.editorSelection;
  if (!isTunedNoiseType(sound.noiseType)) {
    return 'default';
  }
  if (!hasMatchedPitch(profile)) {
    return 'unmatched';
  }
  return needsRetuning(sound, getProfileTuning(profile))
    ? 'default'
    : 'matched';
}

/** The title, above a line that links to Tune while a tuned noise uses the default pitch. */
export function SoundsTitle() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasMatch = useAppData(data => hasMatchedPitch(data.profile));
  const subtitleKey = useAppData(getSubtitleKey);
  return (
    <View>
      <PageTitle title={t('tabs.Sounds')} />
      <IndexedStack
        visibleKey={subtitleKey}
        views={{
          default: <Subtitle text={t('sounds.subtitle')} />,
          matched: hasMatch && <Subtitle text={t('sounds.matchedSubtitle')} />,
          unmatched: !hasMatch && (
            <Button
              variant="text"
              icon="pulse"
              label={t('sounds.findPitch')}
              style={styles.link}
              onPress={() => navigation.navigate('Tabs', { screen: 'Tune' })}
            />
          ),
        }}
      />
    </View>
  );
}

function Subtitle({ text }: { text: string }) {
  return (
    <AppText
      variant="label"
      weight="regular"
      maxScale={TEXT_VARIANTS.title.maxScale}
      align="center"
      color={colors.textSecondary}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // The touch target extends over the space above and below the line.
  link: { alignSelf: 'center', marginVertical: -spacing.md },
});
