import { getFileName, isFileUri } from '@wildland/app/src/features/import/fileUris';
import type { FilePicker, SourceFile } from '@wildland/app/src/services/FilePicker';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Linking } from 'react-native';

// The picker copies a file to the cache, and iOS copies one from "Open in" to the app's inbox.
const TEMPORARY_COPY_PATTERN = /^file:.*(\/DocumentPicker|[/-]Inbox)\/[^/]+$/;

function openFile(uri: string, name: string): SourceFile {
  const file = new File(uri);
  return {
    name,
    sizeBytes: file.size,
    async readBytes() {
      const bytes = await file.bytes();
      if (TEMPORARY_COPY_PATTERN.test(decodeURIComponent(uri))) file.delete();
      return bytes;
    },
  };
}

export function createFilePicker(): FilePicker {
  // Android can launch a new activity, with a new initial URL, in a process that is still running.
  let handledInitialUrl: string | null = null;
  return {
    async pickFile() {
      // No type filter: the platforms lack types for several map formats, and would disable them.
      const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
      return asset ? openFile(asset.uri, asset.name) : null;
    },

    subscribeToIncomingFiles(listener) {
      function handleUrl(url: string | null): void {
        if (url && isFileUri(url)) listener([openFile(url, getFileName(url))]);
      }

      void Linking.getInitialURL().then((url) => {
        if (url !== handledInitialUrl) handleUrl(url);
        handledInitialUrl = url;
      });
      const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
      return () => subscription.remove();
    },
  };
}
