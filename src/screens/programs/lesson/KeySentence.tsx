import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/layout/Row';
import { AppText } from '../../../components/text/AppText';
import type { LessonId } from '../../../domain/programs/curriculum';
import { colors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/layout';

export function KeySentence({ lessonId }: { lessonId: LessonId }) {
  const { t } = useTranslation();
  return (
    <Row style={styles.container}>
      <View style={styles.rule} />
      <AppText variant="heading" style={styles.text}>
        {t(`lessons.${lessonId}.keySentence`)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: {
    marginVertical: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  rule: {
    alignSelf: 'stretch',
    width: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  text: { flex: 1 },
});
