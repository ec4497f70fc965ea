import { useNavigation } from 'expo-router';
import { navigateBack } from './navigation';

/** For use after a request: unlike `navigateBack`, does nothing if the user has left meanwhile. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigateBack();
  };
}
