import type { ReactNode } from 'react';
import { Notice } from '../../ui/Notice';
import { useOutdatedAge } from './usePdfMaps';

export function OutdatedNotice({ fileName }: { fileName: string }): ReactNode {
  const age = useOutdatedAge(fileName);
  return age !== null && <Notice tone="warning" message={`This map is ${age}. Get the latest.`} />;
}
