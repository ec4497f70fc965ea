import { toast } from 'burnt';
import { impactAsync } from 'expo-haptics';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, type BannerProps } from '../Banner';
import { SPACING } from '../tokens';
import { MaxFontScaleContext } from '../useFontScale';
import { useThemeName } from '../useTheme';
import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';
import { FeedbackContext, type Feedback } from './useFeedback';

const SNACKBAR_DURATION_MS = 7000;
const TOAST_DURATION_S = 3;
// Clears the tab bar and, above it, the map's toolbar or a screen's footer.
const SNACKBAR_BOTTOM_OFFSET = 152;
const MAX_SNACKBAR_FONT_SCALE = 1.4;
const SAVE_ERROR_MESSAGE = 'Couldn’t save. Check that this device has free space, then try again.';

function Snackbar({
  action,
  onDismiss,
  ...bannerProps
}: BannerProps & { onDismiss: () => void }): ReactNode {
  const bottom = useSafeAreaInsets().bottom + SNACKBAR_BOTTOM_OFFSET;
  function runAction(): void {
    onDismiss();
    action?.onPress();
  }
  return (
    <View style={[styles.snackbar, { bottom }]}>
      <MaxFontScaleContext value={MAX_SNACKBAR_FONT_SCALE}>
        {' '}
        <Banner {...bannerProps} action={action && { label: action.label, onPress: runAction }} />
      </MaxFontScaleContext>
    </View>
  );
}

export function FeedbackProvider({ children }: { children: ReactNode }): ReactNode {
  const isNightRed = useThemeName() === 'nightRed';
  const [snackbar, setSnackbar] = useState<BannerProps | null>(null);
  const [dialog, setDialog] = useState<ConfirmDialogProps | null>(null);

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
        // The system's toast is white.
        if (isNightRed) setSnackbar({ message });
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

  return (
    <FeedbackContext value={feedback}>
      {children}
      {snackbar && <Snackbar {...snackbar} onDismiss={() => setSnackbar(null)} />}
      {dialog && <ConfirmDialog {...dialog} />}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: SPACING.md,
  },
});
