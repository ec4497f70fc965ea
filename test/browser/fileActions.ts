import type { Page } from '@playwright/test';
import { pressControl } from './actions';

/** Opens Import or Export from the map. */
export async function openMoreAction(page: Page, name: string) {
  await pressControl(page, 'More');
  await pressControl(page, name);
}

/** Chooses a file with `content` on the Import screen. */
export async function chooseFile(page: Page, name: string, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, /^Choose (a|another) file$/);
  await (await fileChooser).setFiles({ name, mimeType: '', buffer: Buffer.from(content) });
}
