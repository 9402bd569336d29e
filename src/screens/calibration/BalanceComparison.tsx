import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Columns } from '../../components/layout/Columns';
import { PlaybackNotice } from '../../components/playback/PlaybackNotice';
import { AppText } from '../../components/text/AppText';
import {
  calculateBalanceOffsetDb,
  calculateEarGains,
} from '../../domain/hearing/earGains';
import { getEligibleNoiseTypes } from '../../domain/relief/relief';
import { DEFAULT_SOUND } from '../../domain/schemas/sound';
import { useIsPlaying } from '../../hooks/playback/usePlayback';
import { useScreenSound } from '../../hooks/playback/useScreenSound';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useLocale';
import { colors } from '../../theme/colors';

const VERSIONS = ['before', 'after'] as const;
type Version = (typeof VERSIONS)[number];

/** States the balance that the calibration applies, and plays noise with and without it. */
export function BalanceComparison() {
  const { t } = useTranslation();
  const { isolateText } = useFormatters();
  const calibrations = useAppData(data => data.calibrations);
  const noiseType = useAppData(
    data => getEligibleNoiseTypes(data.relief)[0] ?? DEFAULT_SOUND.noiseType,
  );
  const { playSource, stopSound } = useScreenSound('calibration');
  const isPlaying = useIsPlaying('calibration');
  const [selectedVersion, setSelectedVersion] = useState<Version | null>(null);

  function describeBalance(): string {
    const offsetDb = calculateBalanceOffsetDb(calibrations);
    if (offsetDb === null) {
      return t('calibration.balance.unknown');
    }
    const value = Number(Math.abs(offsetDb).toFixed(1));
    const softerEar = offsetDb > 0 ? 'left' : 'right';
    return value === 0
      ? t('calibration.balance.equal')
      : t(`calibration.balance.${softerEar}`, {
          offset: isolateText(t('calibration.level', { value })),
        });
  }

  const summary = describeBalance();
  useAnnouncement(summary);

  function playVersion(version: Version) {
    const earGains = calculateEarGains(version === 'after' ? calibrations : []);
    playSource({
      kind: 'noise',
      sound: { ...DEFAULT_SOUND, noiseType },
      presetId: null,
      masterVolume: null,
      earGains,
    });
    setSelectedVersion(version);
  }

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('calibration.compare')}
      </AppText>
      <AppText variant="label" weight="regular" color={colors.textBody}>
        {summary}
      </AppText>
      <PlaybackNotice origin="calibration" />
      <Columns>
        {VERSIONS.map(version =>
          isPlaying && version === selectedVersion ? (
            <Button
              key={version}
              icon="stop"
              label={t(`calibration.${version}`)}
              onPress={stopSound}
            />
          ) : (
            <Button
              key={version}
              variant="secondary"
              icon="play"
              label={t(`calibration.${version}`)}
              onPress={() => playVersion(version)}
            />
          ),
        )}
      </Columns>
    </Card>
  );
}
