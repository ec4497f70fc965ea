import type { FilePicker, SourceFile } from '@wildland/app/src/services/FilePicker';

function toSourceFile(file: File): SourceFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export const filePicker: FilePicker = {
  pickFile() {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.hidden = true;
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? toSourceFile(file) : null);
      };
      document.body.append(input);
      input.click();
    });
  },

  subscribeToIncomingFiles(listener) {
    function allowFileDrop(event: DragEvent): void {
      if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
    }

    function handleDrop(event: DragEvent): void {
      allowFileDrop(event);
      listener(Array.from(event.dataTransfer?.files ?? [], toSourceFile));
    }

    const controller = new AbortController();
    window.addEventListener('dragover', allowFileDrop, { signal: controller.signal });
    window.addEventListener('drop', handleDrop, { signal: controller.signal });
    return () => controller.abort();
  },
};
