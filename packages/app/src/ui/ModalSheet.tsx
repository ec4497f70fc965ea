import { use, type ReactNode } from 'react';
import { FontScaleProvider } from './FontScaleProvider';
import { Overlay } from './Overlay';
import { Sheet, SheetHostContext, type SheetProps } from './Sheet';
import { AppFontScaleContext } from './useFontScale';

/** A sheet above everything else, for a menu or a picker. It is open while it is rendered. */
export function ModalSheet(props: SheetProps): ReactNode {
  // The limits of the control that opened the sheet do not apply inside it.
  return (
    <Overlay onClose={props.onClose}>
      <SheetHostContext value={null}>
        <FontScaleProvider appFontScale={use(AppFontScaleContext)}>
          <Sheet wideVariant="dialog" maxHeightFraction={1} {...props} />
        </FontScaleProvider>
      </SheetHostContext>
    </Overlay>
  );
}
