import type { ReactNode } from 'react';
import { Overlay } from './Overlay';
import { Sheet, SheetInsetsContext, type SheetProps } from './Sheet';

/** A sheet above everything else, for a menu or a picker. It is open while it is rendered. */
export function ModalSheet(props: SheetProps): ReactNode {
  return (
    <Overlay onClose={props.onClose}>
      <SheetInsetsContext value={null}>
        <Sheet {...props} />
      </SheetInsetsContext>
    </Overlay>
  );
}
