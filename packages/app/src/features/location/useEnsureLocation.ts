import LocateOff from 'lucide-react-native/icons/locate-off';
import { useRuntime } from '../../runtime/useRuntime';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { getLocationController } from './LocationController';
import { findAccessProblem } from './locationProblems';
import { getLocationStore } from './locationStore';

/**
 * Returns a function that asks for "while using" if necessary, and resolves to whether the app can
 * get fixes. If it cannot, the user is told why.
 */
export function useEnsureLocation(): () => Promise<boolean> {
  const runtime = useRuntime();
  const { showSnackbar } = useFeedback();
  const controller = getLocationController(runtime);
  const store = getLocationStore(runtime);

  return async () => {
    if (store.getState().permissions?.foreground !== 'granted') {
      await controller.requestPermission('foreground');
    }
    const { permissions } = store.getState();
    const problem = permissions && findAccessProblem(permissions, controller);
    if (problem) showSnackbar({ icon: LocateOff, ...problem });
    return !problem;
  };
}
