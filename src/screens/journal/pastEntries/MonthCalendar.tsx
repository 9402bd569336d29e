import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { AppText } from '../../../components/text/AppText';
import type { JournalRecord } from '../../../domain/journal/journalList';
import { useToday } from '../../../hooks/useClockValue';
import { useFormatters } from '../../../hooks/useLocale';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { getMonthRange, listWeeks } from '../../../utils/calendarMonth';
import { type DateRange, isDateInRange } from '../../../utils/dateRange';
import type { LocalDate } from '../../../utils/localDate';
import { CalendarDay } from './CalendarDay';
import { MonthHeader } from './MonthHeader';

export interface CalendarSelection {
  month: DateRange;
  date: LocalDate | null;
}

interface MonthCalendarProps {
  selection: CalendarSelection;
  records: readonly JournalRecord[];
  onSelect(selection: CalendarSelection): void;
}

export function MonthCalendar({
  selection,
  records,
  onSelect,
}: MonthCalendarProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { month } = selection;
  const weeks = listWeeks(month);
  const monthRecords = records.filter(({ date }) => isDateInRange(date, month));

  function renderDay(date: LocalDate) {
    const isSelected = date === selection.date;
    return (
      <View key={date} style={styles.cell}>
        {isDateInRange(date, month) && (
          <CalendarDay
            date={date}
            today={today}
            record={monthRecords.find(record => record.date === date)}
            isSelected={isSelected}
            onPress={() => onSelect({ month, date: isSelected ? null : date })}
          />
        )}
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <MonthHeader
        month={month}
        onSelectMonth={nextMonth => onSelect({ month: nextMonth, date: null })}
        onSelectDate={date => onSelect({ month: getMonthRange(date), date })}
      />
      <Row aria-hidden gap={0} style={styles.weekdays}>
        {weeks[0]?.map(date => (
          <AppText
            key={date}
            variant="tab"
            align="center"
            color={colors.textSecondary}
            style={styles.cell}
          >
            {formatDate(date, 'weekdayInitial')}
          </AppText>
        ))}
      </Row>
      {weeks.map(week => (
        <Row key={week[0]} gap={0}>
          {week.map(renderDay)}
        </Row>
      ))}
      <AppText
        variant="caption"
        align="center"
        color={colors.textSecondary}
        style={styles.legend}
      >
        {t('journal.calendar.legend')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The narrow padding leaves each of the seven columns a full touch target.
  card: { gap: 0, padding: spacing.xs },
  weekdays: { paddingBottom: spacing.xs },
  cell: { flex: 1 },
  legend: { padding: spacing.sm },
});
