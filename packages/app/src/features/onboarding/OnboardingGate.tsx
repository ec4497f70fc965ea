import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import * as v from 'valibot';
import { defineSetting } from '../../data/SettingsStore';
import { useSetting } from '../../runtime/useSetting';
import { Column } from '../../ui/layout';
import { OnboardingScreen } from './OnboardingScreen';

export const isOnboardedSetting = defineSetting('isOnboarded', v.boolean(), false);

/** Covers the app with onboarding on first launch, while the map loads beneath it. */
export function OnboardingGate({ children }: { children: ReactNode }): ReactNode {
  const [isOnboarded, setIsOnboarded] = useSetting(isOnboardedSetting);
  // Someone who arrives by an invite or sign-in link goes straight to it.
  const isLinkOpen = usePathname() !== '/';
  const isVisible = !isOnboarded && !isLinkOpen;

  useEffect(() => {
    if (isLinkOpen && !isOnboarded) setIsOnboarded(true);
  }, [isLinkOpen, isOnboarded, setIsOnboarded]);

  return (
    <>
      <Column grow collapsable={false} aria-hidden={isVisible}>
        {children}
      </Column>
      {isVisible && <OnboardingScreen onFinish={() => setIsOnboarded(true)} />}
    </>
  );
}
