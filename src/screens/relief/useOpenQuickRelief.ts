import { useNavigation } from '@react-navigation/native';
import { isCurrentOrigin, usePlayback } from '../../hooks/playback/usePlayback';
import { useAction } from '../../hooks/useAction';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { startQuickRelief } from '../../playback/quickReliefPlayback';

/**
 * Returns a function that starts Quick Relief and opens its screen, after the Paywall
 * for a free user. The calling component must stay mounted through a purchase.
 */
export function useOpenQuickRelief(): () => void {
  const navigation = useNavigation();
  const playback = usePlayback();
  const runStartQuickRelief = useAction(startQuickRelief);
  const { requirePremium } = usePremiumGate();

  return () =>
    requirePremium(() => {
      runStartQuickRelief();
      // Nothing starts when every sound is excluded. The Relief Engine can bring one back.
      navigation.navigate(
        isCurrentOrigin(playback, 'quickRelief')
          ? 'QuickRelief'
          : 'ReliefEngine',
      );
    });
}
