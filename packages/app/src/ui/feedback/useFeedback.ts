import { createContext, use } from 'react';
import type { BannerProps } from '../Banner';
import type { Confirmation } from './ConfirmDialog';

export interface Feedback {
  /** A message that can carry an action, such as Undo. It replaces the previous one. */
  showSnackbar: (snackbar: BannerProps) => void;
  /** A plain success message. */
  showToast: (message: string) => void;
  showError: (message: string) => void;
  /** Reports a rejected write to the device's database. */
  showSaveError: (error: unknown) => void;
  /** Runs a save that the user asked for: a haptic confirms it, and a failure is shown. */
  runSave: (save: () => Promise<unknown>) => void;
  /** Resolves to whether the user confirmed. iOS cannot show it over an open `ModalSheet`. */
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error('useFeedback was called outside FeedbackProvider');
  return feedback;
}
