import type { ReactNode } from 'react';
import { useServices } from '../../runtime/useRuntime';
import { Notice } from '../../ui/Notice';
import { BACKGROUND_SETUP_ACTION } from './locationProblems';
import { useLocationProblem } from './useLocationProblem';

interface LocationNoticeProps {
  /** Shown when location works, but not in the background. */
  foregroundOnlyMessage?: string | false;
}

export function LocationNotice({ foregroundOnlyMessage }: LocationNoticeProps): ReactNode {
  const problem = useLocationProblem();
  const { background } = useServices().locationSource;
  if (problem) return <Notice tone="warning" {...problem} />;
  if (!foregroundOnlyMessage) return null;
  return background ? (
    <Notice tone="warning" message={foregroundOnlyMessage} action={BACKGROUND_SETUP_ACTION} />
  ) : (
    <Notice message={foregroundOnlyMessage} />
  );
}
