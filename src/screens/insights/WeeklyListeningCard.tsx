import { secondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { Columns } from '../../components/layout/Columns';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import {
  calculateDailyListening,
  calculateTotalDurationSec,
  type DailyListening,
} from '../../domain/insights/listening';
import type { Session } from '../../domain/schemas/session';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useLocale';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { getWeekRange } from '../../utils/dateRange';

const BAR_WIDTH = 14;
const BAR_RADIUS = 5;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 62;

export function WeeklyListeningCard({
  sessions,
}: {
  sessions: readonly Session[];
}) {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatNumber, joinDetails } =
    useFormatters();
  const today = useToday();
  const days = calculateDailyListening(sessions, getWeekRange(today));
  const totalMin = Math.round(
    calculateTotalDurationSec(days) / secondsInMinute,
  );
  const maxDurationSec = Math.max(1, ...days.map(day => day.durationSec));
  const chartDescription = joinDetails(
    days
      .filter(({ date }) => date <= today)
      .flatMap(({ date, durationSec }) => [
        formatDate(date, 'weekday'),
        formatDuration(durationSec),
      ]),
  );

  function getBarStyle({ date, durationSec }: DailyListening) {
    const fillColor = date === today ? colors.accent : colors.primary;
    return {
      height: Math.max(
        MIN_BAR_HEIGHT,
        (MAX_BAR_HEIGHT * durationSec) / maxDurationSec,
      ),
      backgroundColor: durationSec > 0 ? fillColor : colors.track,
    };
  }

  return (
    <Card>
      <Columns>
        <View accessible style={styles.total}>
          <AppText variant="caption" color={colors.textSecondary}>
            {t('insights.thisWeek')}
          </AppText>
          <View style={styles.amount}>
            <AppText variant="display">{formatNumber(totalMin)}</AppText>
            <AppText color={colors.textSecondary}>
              {t('insights.minutesSymbol')}
            </AppText>
          </View>
        </View>
        <Row
          accessible
          isAlwaysLtr
          role="img"
          aria-label={chartDescription}
          gap={spacing.xxs}
        >
          {days.map(day => (
            <View key={day.date} style={styles.day}>
              <View style={styles.barTrack}>
                <View style={[styles.bar, getBarStyle(day)]} />
              </View>
              <AppText
                variant="tab"
                color={
                  day.date === today ? colors.textPrimary : colors.textSecondary
                }
              >
                {formatDate(day.date, 'weekdayInitial')}
              </AppText>
            </View>
          ))}
        </Row>
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, justifyContent: 'center' },
  amount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  barTrack: { justifyContent: 'flex-end', height: MAX_BAR_HEIGHT },
  bar: { width: BAR_WIDTH, maxWidth: '80%', borderRadius: BAR_RADIUS },
});
