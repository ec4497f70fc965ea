import { createContext, use, useLayoutEffect, type ReactNode } from 'react';

interface SnackbarSlot {
  snackbar: ReactNode;
  setHasOutlet: (hasOutlet: boolean) => void;
}

export const SnackbarContext = createContext<SnackbarSlot | null>(null);

/** While it is mounted, the snackbar appears here instead of over the screen's controls. */
export function SnackbarOutlet(): ReactNode {
  const slot = use(SnackbarContext);
  if (!slot) throw new Error('SnackbarOutlet was rendered outside FeedbackProvider');
  const { snackbar, setHasOutlet } = slot;
  useLayoutEffect(() => {
    setHasOutlet(true);
    return () => setHasOutlet(false);
  }, [setHasOutlet]);
  return snackbar;
}
