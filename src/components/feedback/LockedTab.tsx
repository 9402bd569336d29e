import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ArtworkSubject } from '../../theme/artwork';
import { radii, spacing } from '../../theme/layout';
import { Artwork } from '../artwork/Artwork';
import { Button } from '../controls/Button';
import { Card } from '../layout/Card';
import { Screen } from '../layout/Screen';
import { IconList, type IconListItem } from '../rows/IconList';
import { AppText } from '../text/AppText';
import { Badge } from '../text/Badge';
import { PageTitle } from '../text/PageTitle';

const BANNER_HEIGHT = 210;
/** Keeps the headline below the horizon of the artwork. */
const TEXT_TOP_OFFSET = 96;

interface LockedTabProps {
  title: string;
  subtitle: string;
  subject: ArtworkSubject;
  headline: string;
  features: readonly IconListItem[];
}

/** What a premium tab shows to a free user. */
export function LockedTab({
  title,
  subtitle,
  subject,
  headline,
  features,
}: LockedTabProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      isFooterAlwaysFixed
      footer={
        <Button
          label={t('common.seePremium')}
          onPress={() => navigation.navigate('Paywall')}
        />
      }
    >
      <PageTitle title={title} subtitle={subtitle} />
      <View style={styles.banner}>
        <Artwork subject={subject} composition="banner" />
        <Badge icon="lock-closed" label={t('common.premium')} />
        <AppText role="heading" variant="section">
          {headline}
        </AppText>
      </View>
      <Card>
        <IconList items={features} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'space-between',
    gap: TEXT_TOP_OFFSET,
    minHeight: BANNER_HEIGHT,
    padding: spacing.lg,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
