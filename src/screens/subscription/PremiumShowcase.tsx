import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Artwork } from '../../components/artwork/Artwork';
import { Columns } from '../../components/layout/Columns';
import { PROGRAM_IDS } from '../../domain/schemas/program';
import type { ArtworkSubject } from '../../theme/artwork';
import { spacing } from '../../theme/layout';
import { SampleTrend } from './SampleTrend';
import { ShowcaseTile } from './ShowcaseTile';

function SceneStrip({ subjects }: { subjects: readonly ArtworkSubject[] }) {
  return (
    <View style={styles.strip}>
      {subjects.map(subject => (
        <View key={subject} style={styles.scene}>
          <Artwork subject={subject} composition="square" />
        </View>
      ))}
    </View>
  );
}

/** Pictures of the main premium features. */
export function PremiumShowcase({ onLayout }: Pick<ViewProps, 'onLayout'>) {
  const { t } = useTranslation();
  return (
    <View style={styles.grid} onLayout={onLayout}>
      <Columns>
        <ShowcaseTile title={t('paywall.showcase.sounds')}>
          <SceneStrip subjects={['rain', 'ocean', 'stream']} />
          <SceneStrip subjects={['wind', 'crickets', 'chimes']} />
        </ShowcaseTile>
        <ShowcaseTile title={t('paywall.showcase.programs')}>
          <SceneStrip subjects={PROGRAM_IDS} />
        </ShowcaseTile>
      </Columns>
      <Columns>
        <ShowcaseTile title={t('paywall.showcase.journal')}>
          <SampleTrend />
        </ShowcaseTile>
        <ShowcaseTile title={t('paywall.showcase.music')}>
          <Artwork subject="music" composition="banner" />
        </ShowcaseTile>
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.md },
  strip: { flex: 1, flexDirection: 'row', gap: spacing.xxs },
  scene: { flex: 1 },
});
