import { router } from 'expo-router';
import { useRuntime } from '../../runtime/useRuntime';
import { backgroundChoiceSetting } from './locationSettings';

/** Returns a function to call when sharing or an alert is turned on. It explains only once. */
export function useBackgroundExplainer(): () => void {
  const { services, settings } = useRuntime();
  return () => {
    const isUnasked = settings.getValue(backgroundChoiceSetting) === 'unasked';
    if (isUnasked && services.locationSource.background) router.push('/location/background');
  };
}
