type KeyPress = Pick<KeyboardEvent, 'key' | 'ctrlKey' | 'metaKey' | 'altKey' | 'shiftKey'>;

/** `keyPress` in the syntax of `aria-keyshortcuts`. Command counts as Control. */
export function getShortcut({ key, ctrlKey, metaKey, altKey, shiftKey }: KeyPress): string {
  const hasControl = ctrlKey || metaKey;
  const keyName = key.length === 1 ? key.toUpperCase().replace('+', 'Plus') : key;
  // Without Control, Shift only selects the character, such as `?`.
  return [hasControl && 'Control', altKey && 'Alt', hasControl && shiftKey && 'Shift', keyName]
    .filter(Boolean)
    .join('+');
}

function findLastVisible(selector: string): HTMLElement | undefined {
  return [...document.querySelectorAll<HTMLElement>(selector)].findLast(
    (element) => element.offsetParent !== null && !element.closest('[aria-hidden=true]'),
  );
}

/** Whether the focused element or an open dialog has its own use for the key. */
function isHandledElsewhere({ key, target }: KeyboardEvent): boolean {
  if (document.querySelector('[aria-modal]') || !(target instanceof Element)) return true;
  if (target.matches('input, textarea')) return key !== 'Escape';
  return key === 'Enter' && target.matches('[role][tabindex]:not(canvas)');
}

/** A clicked button keeps the focus, but has no use for the arrow keys. */
function panMap(event: KeyboardEvent): void {
  const mapCanvas = findLastVisible('.maplibregl-interactive canvas');
  const { target } = event;
  const isUnhandled =
    target instanceof Element && target.matches('body, [role=button], [role=tab]');
  if (!mapCanvas || !isUnhandled) return;
  event.preventDefault();
  mapCanvas.dispatchEvent(new KeyboardEvent(event.type, event));
}

/** Presses the control on screen whose `aria-keyshortcuts` matches `event`, or pans the map. */
export function handleKeyDown(event: KeyboardEvent): void {
  if (isHandledElsewhere(event)) return;
  const shortcut = getShortcut(event);
  if (shortcut.startsWith('Arrow')) {
    panMap(event);
    return;
  }

  const control = findLastVisible(`[aria-keyshortcuts~="${CSS.escape(shortcut)}"]`);
  if (!control) return;
  event.preventDefault();
  event.stopPropagation();
  if (!event.repeat) control.click();
}
