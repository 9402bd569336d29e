import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { URGENCY_TIERS, type UrgencyTier } from '../../domain/intake/redFlags';
import { colors } from '../../theme/colors';
import { CardHeading } from './CardHeading';
import { TierCard } from './TierCard';

interface UrgentSignsProps {
  tiers?: readonly UrgencyTier[];
}

/** The physical signs that need care soon, then a card of its own for thoughts of suicide. */
export function UrgentSigns({ tiers = URGENCY_TIERS }: UrgentSignsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <TierCard tiers={tiers} />
      <Card>
        <CardHeading
          icon="heart-outline"
          title={t('doctorAdvice.support.title')}
        />
        <AppText variant="label" weight="regular" color={colors.textBody}>
          {t('doctorAdvice.support.message')}
        </AppText>
        <Button
          variant="secondary"
          icon="call-outline"
          label={t('talk.title')}
          onPress={() => navigation.navigate('TalkToSomeone')}
        />
      </Card>
    </>
  );
}
