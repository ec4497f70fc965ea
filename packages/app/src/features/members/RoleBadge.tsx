import type { Member } from '@wildland/core/model/member';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/Badge';
import { ROLE_LABELS } from '../incidents/incidentText';

export function RoleBadge({ member }: { member: Member }): ReactNode {
  return (
    <Badge
      label={ROLE_LABELS[member.role]}
      tone={member.role === 'owner' ? 'primary' : 'neutral'}
    />
  );
}
