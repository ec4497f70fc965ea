import { router } from 'expo-router';
import { useSetting } from '../../runtime/useSetting';
import { guideSessionSetting, type GuideTarget } from './guideTarget';

/** Returns a function that starts guiding to a target and opens the Guide me screen. */
export function useGuideMe(): (target: GuideTarget) => void {
  const [, setSession] = useSetting(guideSessionSetting);
  return (target) => {
    setSession({ target, hasArrived: false });
    router.push('/guide-me');
  };
}
