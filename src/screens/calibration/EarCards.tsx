import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconDisc } from '../../components/icons/IconDisc';
import { Card, PressableCard } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { type Ear, EARS } from '../../domain/schemas/calibration';
import { useIsShortScreen } from '../../hooks/useBreakpoints';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';

const DISC_SIZE = 88;

interface EarCardsProps {
  /** Highlights the ear under test. */
  activeEar?: Ear;
  /** Makes the cards buttons. */
  onSelect?(ear: Ear): void;
}

export function EarCards({ activeEar, onSelect }: EarCardsProps) {
  return (
    <Row isAlwaysLtr aria-hidden={!onSelect} style={styles.row}>
      {EARS.map(ear =>
        onSelect ? (
          <PressableCard
            key={ear}
            role="button"
            style={styles.card}
            onPress={() => onSelect(ear)}
          >
            <EarLabel ear={ear} color={colors.accent} />
          </PressableCard>
        ) : (
          <Card key={ear} isActive={ear === activeEar} style={styles.card}>
            <EarLabel
              ear={ear}
              color={ear === activeEar ? colors.accent : colors.textSecondary}
            />
          </Card>
        ),
      )}
    </Row>
  );
}

function EarLabel({ ear, color }: { ear: Ear; color: string }) {
  const { t } = useTranslation();
  const discSize = useIsShortScreen() ? sizes.touchTarget : DISC_SIZE;
  return (
    <>
      <View style={ear === 'left' && styles.mirrored}>
        <IconDisc name="ear-outline" size={discSize} color={color} />
      </View>
      <AppText weight="bold" align="center" color={color}>
        {t(`tune.ears.${ear}`)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch', marginVertical: 'auto' },
  card: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  mirrored: { transform: [{ scaleX: -1 }] },
});
