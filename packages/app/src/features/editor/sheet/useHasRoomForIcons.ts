import { useFontScale } from '../../../ui/useFontScale';
import { useSheetWidth } from '../../../ui/useSheetWidth';

const MIN_SHEET_WIDTH = 350;

/** Whether three buttons with icons fit side by side in a sheet. */
export function useHasRoomForIcons(): boolean {
  return useSheetWidth() / useFontScale() >= MIN_SHEET_WIDTH;
}
