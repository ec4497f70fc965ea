import { FONT_ASSETS } from '@wildland/app/src/ui/fonts';
import { Asset } from 'expo-asset';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import type { DevDevice } from '../devDevice';
import { getPhoneCaption, isFirstPhone } from '../phoneFrames';
import { DevPanel } from './DevPanel';
import { PhoneBar } from './PhoneBar';

/** A new container replaces the one that an earlier start of the app rendered into. */
function renderInto(element: Element | null, content: ReactNode): void {
  const container = parent.document.createElement('div');
  element?.replaceChildren(container);
  createRoot(container).render(content);
}

function addAppFonts(): void {
  const style = parent.document.createElement('style');
  style.textContent = Object.entries(FONT_ASSETS)
    .map(
      ([family, asset]) =>
        `@font-face { font-family: ${family}; src: url("${Asset.fromModule(asset).uri}") }`,
    )
    .join('\n');
  parent.document.head.append(style);
}

/** Renders the controls for `device` into the page around its frame. */
export function mountDevControls(device: DevDevice): void {
  renderInto(getPhoneCaption(), <PhoneBar device={device} />);
  if (!isFirstPhone()) return;
  addAppFonts();
  renderInto(parent.document.getElementById('dev-panel'), <DevPanel device={device} />);
}
