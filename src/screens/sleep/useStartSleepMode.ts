import { useNavigation } from '@react-navigation/native';
import { isCurrentOrigin } from '../../hooks/playback/usePlayback';
import { useRuntime } from '../../hooks/useRuntime';
import { playSelection } from '../../playback/selectionPlayback';

/**
 * Returns a function that starts Sleep Mode and opens its screen. A running or
 * paused Sleep Mode is only reopened, so it cannot resume on the speaker after a
 * headphone disconnection.
 */
export function useStartSleepMode(): () => void {
  const navigation = useNavigation();
  const runtime = useRuntime();
  return () => {
    if (!isCurrentOrigin(runtime.playback, 'sleep')) {
      playSelection(runtime, 'sleep');
    }
    navigation.navigate('SleepMode');
  };
}
