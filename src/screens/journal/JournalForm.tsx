import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LabeledSlider } from '../../components/controls/LabeledSlider';
import { TextField } from '../../components/controls/TextField';
import { Card } from '../../components/layout/Card';
import { isDistressSevere } from '../../domain/journal/journal';
import {
  JOURNAL_METRICS,
  type JournalDraft,
  MAX_NOTE_LENGTH,
  MAX_RATING,
} from '../../domain/schemas/journal';
import { useFormatters } from '../../hooks/useLocale';
import { metricColors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { SupportLink } from './SupportLink';
import type { FormScrollHandlers } from './useFormAutoScroll';

interface JournalFormProps extends PropsWithChildren {
  draft: JournalDraft;
  scrollHandlers: FormScrollHandlers;
  onChange(changes: Partial<JournalDraft>): void;
}

/** The five ratings and the note. `children` is the Save button. */
export function JournalForm({
  draft,
  scrollHandlers,
  onChange,
  children,
}: JournalFormProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View style={styles.form} onLayout={scrollHandlers.onLayout}>
      <Card>
        {JOURNAL_METRICS.map(metric => (
          <LabeledSlider
            key={metric}
            label={t(`journal.metric.${metric}.name`)}
            axisLabels={[
              t(`journal.metric.${metric}.low`),
              t(`journal.metric.${metric}.high`),
            ]}
            value={draft[metric]}
            maximumValue={MAX_RATING}
            step={1}
            color={metricColors[metric]}
            formatValue={formatNumber}
            onCommit={rating => onChange({ [metric]: Math.round(rating) })}
          />
        ))}
      </Card>
      {isDistressSevere(draft) && <SupportLink />}
      <TextField
        isCompact
        isLabelHidden
        multiline
        label={t('journal.note')}
        placeholder={t('journal.notePlaceholder')}
        value={draft.note}
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={note => onChange({ note })}
        onFocus={() => scrollHandlers.onNoteFocusChange(true)}
        onBlur={() => scrollHandlers.onNoteFocusChange(false)}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
