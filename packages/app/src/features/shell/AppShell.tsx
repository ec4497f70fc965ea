import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useServices } from '../../runtime/useRuntime';
import { useSettingValue } from '../../runtime/useSetting';
import { FeedbackProvider } from '../../ui/feedback/FeedbackProvider';
import { FontScaleProvider } from '../../ui/FontScaleProvider';
import { COLORS_BY_THEME } from '../../ui/themes';
import { ThemeContext } from '../../ui/useTheme';
import { AccountMonitor } from '../account/AccountMonitor';
import { AttachmentsHost } from '../attachments/AttachmentsHost';
import { useRouteThemeName } from '../guide/useRouteThemeName';
import { LocationHost } from '../location/LocationHost';
import { OfflineMapsHost } from '../offline/OfflineMapsHost';
import { IncomingFileListener } from '../import/IncomingFileListener';
import { OnboardingGate } from '../onboarding/OnboardingGate';
import { PdfMapsHost } from '../pdfMaps/PdfMapsHost';
import { fontScaleSetting } from '../settings/displaySettings';
import { SyncAlerts } from '../sync/SyncAlerts';
import { useAutomaticSync } from '../sync/useAutomaticSync';
import { AlertArea } from './AlertArea';
import { HostErrorBanner } from './HostErrorBanner';
import { renderInErrorBoundary } from './RecoveryScreen';

// From iOS 26, a back swipe starts anywhere by default, so a glove could close a screen by accident.
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** The theme, the navigation stack, and everything that runs whichever screen is open. */
export function AppShell(): ReactNode {
  const { DesktopChrome } = useServices();
  const themeName = useRouteThemeName();
  const fontScale = useSettingValue(fontScaleSetting);
  const { background } = COLORS_BY_THEME[themeName];
  // The navigator's and the window's own backgrounds show during transitions and rotation.
  const navigationTheme = useMemo(() => {
    const baseTheme = themeName === 'light' ? DefaultTheme : DarkTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [themeName, background]);
  useEffect(() => void setBackgroundColorAsync(background), [background]);
  useAutomaticSync();

  return (
    <ThemeContext value={themeName}>
      <FontScaleProvider appFontScale={fontScale}>
        <ThemeProvider value={navigationTheme}>
          <FeedbackProvider>
            <AlertArea />
            <OnboardingGate>
              <Stack screenOptions={STACK_OPTIONS} screenLayout={renderInErrorBoundary} />
            </OnboardingGate>
            <ErrorBoundary FallbackComponent={HostErrorBanner}>
              <AccountMonitor />
              <SyncAlerts />
              <LocationHost />
              <OfflineMapsHost />
              <AttachmentsHost />
              <PdfMapsHost />
              <IncomingFileListener />
            </ErrorBoundary>
            {DesktopChrome && <DesktopChrome />}
          </FeedbackProvider>
        </ThemeProvider>
      </FontScaleProvider>
    </ThemeContext>
  );
}
