import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/Badge';
import { useMembers } from '../incidents/useIncidents';

export function MemberCount({ incidentId }: { incidentId: string }): ReactNode {
  const members = useMembers(incidentId);
  return members.length > 0 && <Badge icon={Users} label={String(members.length)} />;
}
