import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import {
  isDraft,
  type JournalRecord,
} from '../../../domain/journal/journalList';
import { MAX_RATING } from '../../../domain/schemas/journal';
import { useFormatters } from '../../../hooks/useLocale';
import { colors, metricColors } from '../../../theme/colors';
import { radii, sizes, spacing } from '../../../theme/layout';
import { type LocalDate, parseLocalDate } from '../../../utils/localDate';

const BAR_HEIGHT = 5;
const MAX_BAR_WIDTH = 32;
/** Two digits must fit a seventh of the narrowest screen. */
const MAX_TEXT_SCALE = 1.4;

interface CalendarDayProps {
  date: LocalDate;
  today: LocalDate;
  record: JournalRecord | undefined;
  isSelected: boolean;
  onPress(): void;
}

/** A day's number above a bar for its saved distress, or a gray dot for any other record. */
export function CalendarDay({
  date,
  today,
  record,
  isSelected,
  onPress,
}: CalendarDayProps) {
  const { t } = useTranslation();
  const { formatDate, formatNumber, joinDetails } = useFormatters();
  const distress = record && !isDraft(record) ? record.distress : null;
  const numberColor = record ? colors.textPrimary : colors.textSecondary;
  const isDisabled = date > today && !record;

  function describeRecord(): string | null {
    if (!record) {
      return null;
    }
    return isDraft(record)
      ? t('journal.draft')
      : t('journal.rating', {
          metric: t('journal.metric.distress.name'),
          rating:
            distress === null ? t('journal.notRated') : formatNumber(distress),
        });
  }

  // A month of `PressableScale`s would mount 31 animated components.
  return (
    <Pressable
      role="button"
      aria-label={joinDetails([formatDate(date, 'long'), describeRecord()])}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.day,
        (isSelected || pressed) && styles.selected,
        isDisabled && styles.disabled,
      ]}
      onPress={onPress}
    >
      <AppText
        variant="label"
        weight={date === today ? 'bold' : 'semiBold'}
        maxScale={MAX_TEXT_SCALE}
        color={date === today ? colors.accent : numberColor}
      >
        {formatNumber(parseLocalDate(date).getDate())}
      </AppText>
      <View
        style={[
          styles.marker,
          record && styles.dot,
          distress !== null && {
            width:
              BAR_HEIGHT +
              ((MAX_BAR_WIDTH - BAR_HEIGHT) * distress) / MAX_RATING,
            backgroundColor: metricColors.distress,
          },
        ]}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
    paddingBottom: spacing.xs,
    borderRadius: radii.thumbnail,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.primaryTint },
  disabled: { opacity: 0.4 },
  marker: { width: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radii.pill },
  dot: { backgroundColor: colors.textSecondary },
});
