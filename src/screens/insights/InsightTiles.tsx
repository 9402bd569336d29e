import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { Icon } from '../../components/icons/Icon';
import { Columns } from '../../components/layout/Columns';
import { StatTile } from '../../components/rows/StatTile';
import { getMostUsedNoiseType } from '../../domain/insights/listening';
import { calculateLongestStreak } from '../../domain/programs/streak';
import { useAppData } from '../../hooks/useAppData';
import { colors } from '../../theme/colors';
import { iconSizes } from '../../theme/layout';

const THUMBNAIL_SIZE = 36;

export function InsightTiles() {
  const { t } = useTranslation();
  const sessions = useAppData(data => data.sessions);
  const programs = useAppData(data => data.programs);
  const noiseType = useMemo(() => getMostUsedNoiseType(sessions), [sessions]);
  const streakDayCount = useMemo(
    () => calculateLongestStreak(programs),
    [programs],
  );
  return (
    <Columns>
      <StatTile
        leading={
          noiseType ? (
            <Thumbnail subject={noiseType} size={THUMBNAIL_SIZE} />
          ) : (
            <Icon name="headset-outline" size={iconSizes.lg} />
          )
        }
        value={
          noiseType
            ? t(`sound.noiseShortName.${noiseType}`)
            : t('insights.noSound')
        }
        label={t('insights.mostUsed')}
      />
      <StatTile
        leading={
          <Icon name="flame" size={iconSizes.lg} color={colors.warning} />
        }
        value={t('units.days', { count: streakDayCount })}
        label={t('insights.longestStreak')}
      />
    </Columns>
  );
}
