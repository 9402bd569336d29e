import { useNavigation } from '@react-navigation/native';
import { useAppDataReader } from '../../hooks/useAppData';

/** Remounts every screen, so that none keeps state from data that was replaced. */
export function useResetNavigation(): () => void {
  const navigation = useNavigation();
  const readAppData = useAppDataReader();
  return () => {
    const isOnboarded = readAppData().profile.intake !== null;
    navigation.reset({
      index: 0,
      routes: [{ name: isOnboarded ? 'Tabs' : 'Welcome' }],
    });
  };
}
