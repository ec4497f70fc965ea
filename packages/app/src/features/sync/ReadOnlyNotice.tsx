import type { ReadOnlyReason } from '@wildland/core/access/roles';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/Notice';
import { READ_ONLY_MESSAGES } from '../map/useMapContent';

export function ReadOnlyNotice({ reason }: { reason: ReadOnlyReason }): ReactNode {
  return <Notice icon={Lock} message={READ_ONLY_MESSAGES[reason]} />;
}
