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

/** Presses the control on screen whose `aria-keyshortcuts` matches `event`, or pans the map. */
export function handleKeyDown(event: KeyboardEvent): void {
  if (isHandledElsewhere(event)) return;
  if (event.key.startsWith('Arrow') && event.target === document.body) {
    const mapCanvas = findLastVisible('.maplibregl-interactive canvas');
    mapCanvas?.dispatchEvent(new KeyboardEvent(event.type, event));
    return;
  }

  const control = findLastVisible(`[aria-keyshortcuts~="${CSS.escape(getShortcut(event))}"]`);
  if (!control) return;
  event.preventDefault();
  event.stopPropagation();
  if (!event.repeat) control.click();
}
