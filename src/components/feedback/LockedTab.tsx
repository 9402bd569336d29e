import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSubscriptionStatus } from '../../hooks/useSubscription';
import { type ArtworkSubject, getArtworkBaseColor } from '../../theme/artwork';
import { radii, spacing } from '../../theme/layout';
import { Artwork } from '../artwork/Artwork';
import { BottomFade } from '../artwork/BottomFade';
import { Button } from '../controls/Button';
import { Card } from '../layout/Card';
import { Screen } from '../layout/Screen';
import { IconList, type IconListItem } from '../rows/IconList';
import { AppText } from '../text/AppText';
import { Badge } from '../text/Badge';
import { PageTitle } from '../text/PageTitle';
import { Notice } from './Notice';

const SCENE_HEIGHT = 136;

interface LockedTabProps {
  title: string;
  subtitle: string;
  subject: ArtworkSubject;
  headline: string;
  /** A sample of the unlocked tab, shown above `features`. */
  preview?: ReactNode;
  features: readonly IconListItem[];
}

/** What a premium tab shows to a free user or a former subscriber. */
export function LockedTab({
  title,
  subtitle,
  subject,
  headline,
  preview,
  features,
}: LockedTabProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useSubscriptionStatus();
  const backgroundColor = getArtworkBaseColor(subject);
  return (
    <Screen
      footer={
        <Button
          label={t('common.seePremium')}
          onPress={() => navigation.navigate('Paywall')}
        />
      }
    >
      <PageTitle title={title} subtitle={subtitle} />
      {status !== 'free' && (
        <Notice
          icon="archive-outline"
          title={t(`settings.subscription.status.${status}.title`)}
          message={t('paywall.entriesKept')}
        />
      )}
      <View style={[styles.banner, { backgroundColor }]}>
        <View style={styles.scene}>
          <Artwork subject={subject} composition="banner" />
          <BottomFade color={backgroundColor} startOffset={0.6} />
          <Badge icon="lock-closed" label={t('common.premium')} />
        </View>
        <AppText
          role="heading"
          variant="section"
          style={[styles.headline, { backgroundColor }]}
        >
          {headline}
        </AppText>
      </View>
      {preview}
      <Card>
        <IconList items={features} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.card, overflow: 'hidden' },
  scene: { minHeight: SCENE_HEIGHT, padding: spacing.lg },
  // The margin covers the scene's bottom edge, which would show as a line after rounding.
  headline: {
    marginTop: -1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
