import { toast } from 'burnt';
import { impactAsync } from 'expo-haptics';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, type BannerProps } from '../Banner';
import { useThemeName } from '../useTheme';
import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';
import { SnackbarContext } from './SnackbarOutlet';
import { SnackbarOverlay } from './SnackbarOverlay';
import { FeedbackContext, type Feedback } from './useFeedback';

const SNACKBAR_DURATION_MS = 7000;
const TOAST_DURATION_S = 3;
const MAX_TOAST_LENGTH = 28;
/** Clears one row of buttons, on a screen that has no `SnackbarOutlet`. */
const SNACKBAR_BOTTOM_OFFSET = 88;
const SAVE_ERROR_MESSAGE = 'Couldn’t save. Check that this device has free space, then try again.';

export function FeedbackProvider({ children }: { children: ReactNode }): ReactNode {
  const isNightRed = useThemeName() === 'nightRed';
  const [snackbar, setSnackbar] = useState<BannerProps | null>(null);
  const [dialog, setDialog] = useState<ConfirmDialogProps | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const bottom = useSafeAreaInsets().bottom + SNACKBAR_BOTTOM_OFFSET;

  useEffect(() => {
    if (!snackbar) return;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(() => setSnackbar(null), SNACKBAR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar]);

  const feedback = useMemo((): Feedback => {
    const showError = (message: string): void => setSnackbar({ message, icon: CircleAlert });
    function showSaveError(error: unknown): void {
      console.warn('Write to the device database failed', error);
      showError(SAVE_ERROR_MESSAGE);
    }
    return {
      showSnackbar: setSnackbar,
      showError,
      showSaveError,
      showToast(message) {
        // The system's toast is white, and on iOS has one short line.
        if (isNightRed || message.length > MAX_TOAST_LENGTH) setSnackbar({ message });
        else toast({ title: message, preset: 'done', duration: TOAST_DURATION_S });
      },
      runSave: (save) => void save().then(() => impactAsync(), showSaveError),
      confirmAction: (confirmation) =>
        new Promise((resolve) => {
          setDialog({
            ...confirmation,
            onAnswer(isConfirmed) {
              setDialog(null);
              resolve(isConfirmed);
            },
          });
        }),
    };
  }, [isNightRed]);

  function runSnackbarAction(): void {
    setSnackbar(null);
    snackbar?.action?.onPress();
  }
  const banner = snackbar && (
    <Banner
      {...snackbar}
      action={snackbar.action && { label: snackbar.action.label, onPress: runSnackbarAction }}
    />
  );

  return (
    <FeedbackContext value={feedback}>
      <SnackbarContext value={{ snackbar: banner, outletIds, setOutletIds }}>
        {children}
      </SnackbarContext>
      {outletIds.length === 0 && <SnackbarOverlay bottom={bottom}>{banner}</SnackbarOverlay>}
      {dialog && <ConfirmDialog {...dialog} />}
    </FeedbackContext>
  );
}
