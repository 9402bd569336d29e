import { useTranslation } from 'react-i18next';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { LinkRow } from '../../components/rows/LinkRow';
import { useIsPremium } from '../../hooks/useSubscription';
import { getQuickReliefScene } from '../../playback/playbackSelectors';
import { useOpenQuickRelief } from './useOpenQuickRelief';

/** Renders nothing for a subscriber. Keep it mounted, so that Quick Relief starts after a purchase. */
export function LockedQuickReliefRow() {
  const { t } = useTranslation();
  const openQuickRelief = useOpenQuickRelief();
  return useIsPremium() ? null : (
    <LinkRow
      isLocked
      title={t('relief.quick.title')}
      subtitle={t('relief.quick.locked')}
      leading={<Thumbnail subject={getQuickReliefScene(null)} />}
      onPress={openQuickRelief}
    />
  );
}
