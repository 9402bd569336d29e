import { endOfDay } from 'date-fns/endOfDay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { PressableScale } from '../../../components/controls/PressableScale';
import { Icon } from '../../../components/icons/Icon';
import { Row } from '../../../components/layout/Row';
import { DateTimePickerSheet } from '../../../components/overlays/DateTimePickerSheet';
import { AppText } from '../../../components/text/AppText';
import { useToday } from '../../../hooks/useClockValue';
import { useFormatters } from '../../../hooks/useLocale';
import { colors } from '../../../theme/colors';
import { iconSizes, sizes, spacing } from '../../../theme/layout';
import { getMonthRange } from '../../../utils/calendarMonth';
import type { DateRange } from '../../../utils/dateRange';
import {
  type LocalDate,
  parseLocalDate,
  toLocalDate,
} from '../../../utils/localDate';

interface MonthHeaderProps {
  month: DateRange;
  onSelectMonth(month: DateRange): void;
  onSelectDate(date: LocalDate): void;
}

/** The month's name between two arrows. The name opens a date picker, for distant dates. */
export function MonthHeader({
  month,
  onSelectMonth,
  onSelectDate,
}: MonthHeaderProps) {
  const { t } = useTranslation();
  const { formatDate, joinDetails } = useFormatters();
  const today = useToday();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const monthName = formatDate(month.startDate, 'month');
  return (
    <Row gap={0}>
      <IconButton
        icon="chevron-back"
        label={t('journal.calendar.previousMonth')}
        backgroundColor={colors.transparent}
        onPress={() => onSelectMonth(getMonthRange(month.startDate, -1))}
      />
      <PressableScale
        role="button"
        aria-label={joinDetails([monthName, t('journal.calendar.goToDate')])}
        style={styles.title}
        onPress={() => setIsPickerVisible(true)}
      >
        <AppText variant="heading" align="center" style={styles.name}>
          {monthName}
        </AppText>
        <Icon name="chevron-down" size={iconSizes.sm} />
      </PressableScale>
      <View style={styles.nextButton}>
        {month.endDate < today && (
          <IconButton
            icon="chevron-forward"
            label={t('journal.calendar.nextMonth')}
            backgroundColor={colors.transparent}
            onPress={() => onSelectMonth(getMonthRange(month.startDate, 1))}
          />
        )}
      </View>
      <DateTimePickerSheet
        isVisible={isPickerVisible}
        mode="date"
        title={t('journal.calendar.goToDate')}
        value={parseLocalDate(month.startDate)}
        maximumDate={endOfDay(parseLocalDate(today))}
        onConfirm={value => onSelectDate(toLocalDate(value))}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  name: { flexShrink: 1 },
  nextButton: { width: sizes.touchTarget },
});
