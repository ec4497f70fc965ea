import { isSelfIntersecting } from '@wildland/core/geo/measurements';
import type { Geometry } from '@wildland/core/model/geometry';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/Notice';

export function SelfIntersectionNotice({ geometry }: { geometry: Geometry }): ReactNode {
  if (!isSelfIntersecting(geometry)) return null;
  return (
    <Notice
      tone="warning"
      message="The outline crosses itself. The area counts all enclosed ground once."
    />
  );
}
