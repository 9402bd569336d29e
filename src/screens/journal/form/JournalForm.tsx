import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '../../../components/controls/TextField';
import { Card } from '../../../components/layout/Card';
import { shouldOfferSupport } from '../../../domain/journal/journal';
import {
  JOURNAL_METRICS,
  MAX_NOTE_LENGTH,
} from '../../../domain/schemas/journal';
import { spacing } from '../../../theme/layout';
import { RatingSlider } from './RatingSlider';
import { SupportCard } from './SupportCard';
import { TagPicker } from './TagPicker';
import type { JournalFormState } from './useJournalForm';
import { YesterdayOffer } from './YesterdayOffer';

/** The five ratings, the tags and the note. */
export function JournalForm({ form }: { form: JournalFormState }) {
  const { t } = useTranslation();
  const { draft, updateDraft } = form;
  return (
    <>
      {!form.hasUnstoredChanges && <YesterdayOffer formDate={draft.date} />}
      <Card style={styles.ratings}>
        {JOURNAL_METRICS.map(metric => (
          <RatingSlider
            key={metric}
            metric={metric}
            rating={draft[metric]}
            onChange={updateDraft}
          />
        ))}
      </Card>
      {shouldOfferSupport(draft) && <SupportCard />}
      <TagPicker
        tags={draft.tags}
        customTags={draft.customTags}
        onChange={updateDraft}
      />
      <TextField
        isCompact
        isLabelHidden
        multiline
        label={t('journal.note')}
        placeholder={t('journal.notePlaceholder')}
        value={draft.note}
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={note => updateDraft({ note })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  ratings: { gap: spacing.lg, paddingVertical: spacing.md, paddingEnd: 0 },
});
