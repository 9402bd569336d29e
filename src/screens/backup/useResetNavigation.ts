import { useNavigation } from '@react-navigation/native';
import { useRuntime } from '../../hooks/useRuntime';

/** Remounts every screen, so that none keeps state from data that was replaced. */
export function useResetNavigation(): () => void {
  const navigation = useNavigation();
  const { store } = useRuntime();
  return () => {
    const isOnboarded = store.getState().profile.intake !== null;
    navigation.reset({
      index: 0,
      routes: [{ name: isOnboarded ? 'Tabs' : 'Welcome' }],
    });
  };
}
