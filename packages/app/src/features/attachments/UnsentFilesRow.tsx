import { formatCount } from '@wildland/core/units/quantities';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/ListRow';

export function UnsentFilesRow({ fileCount }: { fileCount: number }): ReactNode {
  return (
    <ListRow
      title="Photos and PDF maps"
      subtitle={formatCount(fileCount, 'unsent file')}
      onPress={() => router.push('/unsent-files')}
    />
  );
}
