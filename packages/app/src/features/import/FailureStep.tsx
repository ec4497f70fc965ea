import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ButtonFooter } from './ButtonFooter';
import { formatFileName } from './formatFileName';
import { useImportController, type ImportFailure } from './ImportController';
import { usePickFile } from './usePickFile';

function LinkActions({ url }: { url: string }): ReactNode {
  const controller = useImportController();
  return (
    <ButtonFooter
      secondaryActions={[
        { label: 'Start over', onPress: controller.resetImport },
        { label: 'Open in browser', onPress: () => void Linking.openURL(url) },
      ]}
      primaryAction={{ label: 'Try again', onPress: () => controller.openLink(url) }}
    />
  );
}

export function FailureStep({
  fileName,
  failure,
}: {
  fileName: string;
  failure: ImportFailure;
}): ReactNode {
  const pickFile = usePickFile();
  return (
    <Screen
      title="Import"
      subtitle={formatFileName(fileName)}
      footer={
        failure.url ? (
          <LinkActions url={failure.url} />
        ) : (
          <Button label="Choose another file" icon={FolderOpen} onPress={pickFile} />
        )
      }
    >
      <EmptyState icon={FileX} title={failure.title} message={failure.message} />
    </Screen>
  );
}
