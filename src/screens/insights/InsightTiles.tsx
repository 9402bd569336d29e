import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { Icon } from '../../components/icons/Icon';
import { Columns } from '../../components/layout/Columns';
import { StatTile } from '../../components/rows/StatTile';
import { isNoiseType, type SoundKind } from '../../domain/insights/listening';
import type { Period } from '../../domain/insights/periodSummary';
import { calculateLongestStreak } from '../../domain/programs/streak';
import { useAppData } from '../../hooks/useAppData';
import { colors } from '../../theme/colors';
import { iconSizes } from '../../theme/layout';

const THUMBNAIL_SIZE = 36;

interface InsightTilesProps {
  period: Period;
  mostUsedSound: SoundKind | null;
}

export function InsightTiles({ period, mostUsedSound }: InsightTilesProps) {
  const { t } = useTranslation();
  const programs = useAppData(data => data.programs);
  const streakDayCount = useMemo(
    () => calculateLongestStreak(programs),
    [programs],
  );

  function getShortName(soundKind: SoundKind): string {
    return isNoiseType(soundKind)
      ? t(`sound.noiseShortName.${soundKind}`)
      : t(`sound.ambienceName.${soundKind}`);
  }

  function addPeriodLine(label: string, labelPeriod: Period): string {
    return [label, t(`insights.period.${labelPeriod}.name`)].join('\n');
  }

  return (
    <Columns>
      <StatTile
        leading={
          mostUsedSound ? (
            <Thumbnail subject={mostUsedSound} size={THUMBNAIL_SIZE} />
          ) : (
            <Icon name="headset-outline" size={iconSizes.lg} />
          )
        }
        value={
          mostUsedSound ? getShortName(mostUsedSound) : t('insights.noSound')
        }
        label={addPeriodLine(t('insights.mostUsed'), period)}
      />
      <StatTile
        leading={
          <Icon name="flame" size={iconSizes.lg} color={colors.warning} />
        }
        value={t('units.days', { count: streakDayCount })}
        label={addPeriodLine(t('insights.longestStreak'), 'all')}
      />
    </Columns>
  );
}
