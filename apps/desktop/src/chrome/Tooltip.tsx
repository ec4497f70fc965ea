import { Row } from '@wildland/app/src/ui/layout';
import { Text } from '@wildland/app/src/ui/Text';
import { getFloatingShadow, SPACING } from '@wildland/app/src/ui/tokens';
import { createStyles } from '@wildland/app/src/ui/useTheme';
import { useEffect, useState, type CSSProperties, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { KeyCap } from './KeyCap';

const SHOW_DELAY_MS = 400;
/** Nearer than this to a side of the window, a centered tooltip could be cut off. */
const SIDE_MARGIN = 120;
const TOP_MARGIN = 48;

/** A control has a tooltip if it shows only an icon, or if it has a shortcut. */
function findControl({ target }: PointerEvent): Element | null {
  const control = target instanceof Element ? target.closest('[role=button], [role=tab]') : null;
  return control?.ariaKeyShortcuts || (control?.ariaLabel && !control.textContent) ? control : null;
}

function useHoveredControl(): Element | null {
  const [shownControl, setShownControl] = useState<Element | null>(null);
  useEffect(() => {
    let hoveredControl: Element | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function hideTooltip(): void {
      clearTimeout(timer);
      setShownControl(null);
    }

    function handlePointerMove(event: PointerEvent): void {
      const control = event.pointerType === 'mouse' ? findControl(event) : null;
      if (control === hoveredControl) return;
      hoveredControl = control;
      hideTooltip();
      timer = setTimeout(() => setShownControl(control), SHOW_DELAY_MS);
    }

    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    addEventListener('pointermove', handlePointerMove, options);
    for (const type of ['pointerdown', 'keydown', 'wheel']) {
      addEventListener(type, hideTooltip, options);
    }
    document.body.addEventListener('pointerleave', hideTooltip, { signal: controller.signal });
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, []);
  return shownControl;
}

function getPlacement({ left, top, right, bottom }: DOMRect): CSSProperties {
  const [x, y] = [(left + right) / 2, (top + bottom) / 2];
  if (top < TOP_MARGIN && x > SIDE_MARGIN && x < innerWidth - SIDE_MARGIN) {
    return { left: x, top: bottom, translate: '-50% 0' };
  }
  if (x < SIDE_MARGIN) return { left: right, top: y, translate: '0 -50%' };
  if (x > innerWidth - SIDE_MARGIN) return { left, top: y, translate: '-100% -50%' };
  return { left: x, top, translate: '-50% -100%' };
}

/** Replaces the browser's tooltip, which cannot be themed for night red. */
export function Tooltip(): ReactNode {
  const styles = useStyles();
  const control = useHoveredControl();
  if (!control?.isConnected) return null;

  const [shortcut] = control.ariaKeyShortcuts?.split(' ') ?? [];
  return createPortal(
    <div role="tooltip" style={getPlacement(control.getBoundingClientRect())}>
      <Row gap="sm" style={styles.tooltip}>
        <Text variant="label" color="onBanner">
          {control.ariaLabel ?? control.textContent}
        </Text>
        {shortcut !== undefined && <KeyCap shortcut={shortcut} />}
      </Row>
    </div>,
    document.body,
  );
}

const useStyles = createStyles((colors) => ({
  tooltip: {
    margin: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: SPACING.sm,
    backgroundColor: colors.banner,
    boxShadow: getFloatingShadow(colors),
  },
}));
