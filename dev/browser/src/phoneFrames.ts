// public/device.html has a <figure> for each phone, with a caption and the app in a frame.

function findElement<Name extends keyof HTMLElementTagNameMap>(
  root: ParentNode | null | undefined,
  tagName: Name,
): HTMLElementTagNameMap[Name] {
  const element = root?.querySelector(tagName);
  if (!element) throw new Error(`device.html has no <${tagName}> element`);
  return element;
}

export function getDeviceName(): string {
  return findElement(frameElement?.parentElement, 'iframe').dataset.device ?? '';
}

export function getPhoneCaption(): HTMLElement {
  return findElement(frameElement?.parentElement, 'figcaption');
}

export function isFirstPhone(): boolean {
  return parent.frames[0] === window;
}

/** Undefined while this is the only phone on the page. */
export function findOtherPhoneDocument(): Document | undefined {
  return parent.frames[isFirstPhone() ? 1 : 0]?.document;
}

export function closeSecondPhone(): void {
  parent.document.querySelector('figure + figure')?.remove();
}

/** Starts the device named `deviceName` at the route `path`, beside the first phone. */
export function openSecondPhone(deviceName: string, path = '/'): void {
  closeSecondPhone();
  const firstPhone = findElement(parent.document, 'figure');
  const secondPhone = firstPhone.cloneNode(true) as HTMLElement;
  const frame = findElement(secondPhone, 'iframe');
  frame.dataset.device = deviceName;
  frame.src = path;
  findElement(secondPhone, 'figcaption').replaceChildren('Starting…');
  firstPhone.after(secondPhone);
}
