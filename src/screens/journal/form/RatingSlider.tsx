import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { LabeledSlider } from '../../../components/controls/LabeledSlider';
import { Row } from '../../../components/layout/Row';
import {
  type JournalDraft,
  type JournalMetric,
  MAX_RATING,
} from '../../../domain/schemas/journal';
import { useFormatters } from '../../../hooks/useLocale';
import { colors, metricColors } from '../../../theme/colors';
import { sizes } from '../../../theme/layout';

interface RatingSliderProps {
  metric: JournalMetric;
  rating: number | null;
  onChange(changes: Partial<JournalDraft>): void;
}

function RatingSliderView({ metric, rating, onChange }: RatingSliderProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const name = t(`journal.metric.${metric}.name`);
  return (
    <Row gap={0}>
      <View style={styles.slider}>
        <LabeledSlider
          label={name}
          axisLabels={[
            t(`journal.metric.${metric}.low`),
            t(`journal.metric.${metric}.high`),
          ]}
          value={rating ?? MAX_RATING / 2}
          unsetLabel={rating === null ? t('journal.notRated') : undefined}
          maximumValue={MAX_RATING}
          step={1}
          color={metricColors[metric]}
          formatValue={formatNumber}
          onCommit={value => onChange({ [metric]: Math.round(value) })}
        />
      </View>
      <View style={styles.clearButton}>
        {rating !== null && (
          <IconButton
            icon="close-circle"
            label={t('journal.clearRating', { metric: name })}
            color={colors.textDisabled}
            backgroundColor={colors.transparent}
            onPress={() => onChange({ [metric]: null })}
          />
        )}
      </View>
    </Row>
  );
}

export const RatingSlider = memo(RatingSliderView);

const styles = StyleSheet.create({
  slider: { flex: 1 },
  // The space is always reserved, so that the track keeps its length.
  clearButton: { width: sizes.touchTarget },
});
