import { useNavigation } from '@react-navigation/native';
import { isCurrentOrigin, usePlayback } from '../../hooks/playback/usePlayback';
import { useAction } from '../../hooks/useAction';
import { playSelection } from '../../playback/selectionPlayback';

/**
 * Returns a function that starts Sleep Mode and opens its screen. A running or
 * paused Sleep Mode is only reopened, so it cannot resume on the speaker after a
 * headphone disconnection.
 */
export function useStartSleepMode(): () => void {
  const navigation = useNavigation();
  const playback = usePlayback();
  const runPlaySelection = useAction(playSelection);
  return () => {
    if (!isCurrentOrigin(playback, 'sleep')) {
      runPlaySelection('sleep');
    }
    navigation.navigate('SleepMode');
  };
}
