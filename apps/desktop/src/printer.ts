import type { Printer } from '@wildland/app/src/services/Printer';

// The browser does not report when the dialog closes, so a frame stays until the next one.
let previousFrame: HTMLIFrameElement | undefined;

export const printer: Printer = {
  async printPdf({ name, mimeType, bytes }) {
    if (previousFrame) URL.revokeObjectURL(previousFrame.src);
    previousFrame?.remove();

    const frame = document.createElement('iframe');
    previousFrame = frame;
    frame.title = name;
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    frame.src = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
