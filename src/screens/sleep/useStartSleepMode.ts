import { useNavigation } from '@react-navigation/native';
import { useRuntime } from '../../hooks/useRuntime';
import { playSelection } from '../../playback/selectionPlayback';

/**
 * Returns a function that starts Sleep Mode and opens its screen. A running or
 * paused Sleep Mode is only reopened, so lost headphones never lead to the speaker.
 */
export function useStartSleepMode(): () => void {
  const navigation = useNavigation();
  const runtime = useRuntime();
  return () => {
    if (runtime.playback.stateStore.getState().request?.origin !== 'sleep') {
      playSelection(runtime, 'sleep');
    }
    navigation.navigate('SleepMode');
  };
}
