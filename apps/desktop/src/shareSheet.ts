import type { ShareSheet } from '@wildland/app/src/services/ShareSheet';

// The browser reads the object URL after the click returns.
const OBJECT_URL_LIFETIME_MS = 60_000;

export const shareSheet: ShareSheet = {
  shareFile({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
    return Promise.resolve();
  },

  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
};
