import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconDisc } from '../../components/icons/IconDisc';
import { LabeledIcon } from '../../components/icons/LabeledIcon';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { LinkRow } from '../../components/rows/LinkRow';
import { AppText } from '../../components/text/AppText';
import type { PlaybackOrigin } from '../../domain/sound/origins';
import { useAppData } from '../../hooks/useAppData';
import { useIsPremium } from '../../hooks/useSubscription';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';
import { PlanSoundRow } from './PlanSoundRow';

const DETAIL_ROWS = [
  { field: 'activity', icon: 'walk-outline' },
  { field: 'person', icon: 'person-outline' },
] as const;

interface FlareUpPlanCardProps {
  /** The plan's sound plays with this origin, so the screen's volume and Stop apply to it. */
  origin: PlaybackOrigin;
}

/** Without a plan, it invites a subscriber to make one and renders nothing for a free user. */
export function FlareUpPlanCard({ origin }: FlareUpPlanCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const plan = useAppData(data => data.flareUpPlan);

  function openEditor() {
    navigation.navigate('FlareUpPlan');
  }

  if (plan === null) {
    return isPremium ? (
      <LinkRow
        title={t('flareUpPlan.title')}
        subtitle={t('flareUpPlan.invitation')}
        leading={<IconDisc name="create-outline" />}
        onPress={openEditor}
      />
    ) : null;
  }
  return (
    <Card style={styles.card}>
      <Row justify="space-between" style={styles.header}>
        <AppText
          role="heading"
          variant="caption"
          color={colors.textSecondary}
          style={styles.title}
        >
          {t('flareUpPlan.title')}
        </AppText>
        <Button
          variant="text"
          label={t('flareUpPlan.edit')}
          style={styles.editButton}
          onPress={openEditor}
        />
      </Row>
      {plan.sentence !== '' && (
        <AppText variant="heading">
          {t('flareUpPlan.quotation', { sentence: plan.sentence })}
        </AppText>
      )}
      {DETAIL_ROWS.filter(({ field }) => plan[field] !== '').map(
        ({ field, icon }) => (
          <Row key={field} accessible>
            <LabeledIcon name={icon} label={t(`flareUpPlan.${field}.label`)} />
            <AppText style={styles.detail}>{plan[field]}</AppText>
          </Row>
        ),
      )}
      {plan.soundKey !== null && (
        <PlanSoundRow soundKey={plan.soundKey} origin={origin} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs },
  header: { flexWrap: 'wrap', rowGap: 0, marginBottom: -spacing.sm },
  title: { flexShrink: 1, paddingVertical: spacing.sm },
  editButton: { minWidth: sizes.touchTarget },
  detail: { flex: 1 },
});
