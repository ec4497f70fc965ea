function getShortcut({ key, ctrlKey, metaKey, altKey }: KeyboardEvent): string {
  const keyName = key.length === 1 ? key.toUpperCase() : key;
  return `${ctrlKey || metaKey ? 'Control+' : ''}${altKey ? 'Alt+' : ''}${keyName}`;
}

/** Presses the control on screen whose `aria-keyshortcuts` matches `event`. */
export function handleShortcut(event: KeyboardEvent): void {
  const isTyping = event.target instanceof Element && event.target.matches('input, textarea');
  // A dialog handles Escape itself, and the controls behind it must not react.
  if (
    event.repeat ||
    (isTyping && event.key !== 'Escape') ||
    document.querySelector('[aria-modal]')
  )
    return;

  const selector = `[aria-keyshortcuts="${CSS.escape(getShortcut(event))}"]`;
  const control = [...document.querySelectorAll<HTMLElement>(selector)].findLast(
    (element) => !element.closest('[aria-hidden=true]'),
  );
  if (!control) return;
  event.preventDefault();
  control.click();
}
