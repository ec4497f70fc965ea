import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/Badge';
import { formatPendingCount, usePendingCount } from './usePendingCount';

export function PendingBadge({ incidentId }: { incidentId: string | null }): ReactNode {
  const pendingCount = usePendingCount(incidentId);
  return (
    pendingCount > 0 && (
      <Badge icon={CloudUpload} tone="warning" label={formatPendingCount(pendingCount)} />
    )
  );
}
