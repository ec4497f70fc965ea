import { useIsFocused } from 'expo-router';
import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

interface SnackbarState {
  snackbar: ReactNode;
  /** The outlets of the focused screen. The last one shows the snackbar. */
  outletIds: string[];
  setOutletIds: Dispatch<SetStateAction<string[]>>;
}

export const SnackbarContext = createContext<SnackbarState | null>(null);

/** The snackbar's position in a screen's layout, where it covers none of the screen's controls. */
export function SnackbarOutlet(): ReactNode {
  const state = use(SnackbarContext);
  if (!state) throw new Error('SnackbarOutlet was rendered outside FeedbackProvider');
  const { snackbar, outletIds, setOutletIds } = state;
  const id = useId();
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    if (!isFocused) return;
    setOutletIds((ids) => [...ids, id]);
    return () => setOutletIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [setOutletIds, id, isFocused]);
  return outletIds.at(-1) === id && snackbar;
}
