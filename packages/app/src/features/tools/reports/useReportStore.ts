import type { ReportKind } from '@wildland/core/reports/report';
import { useMemo } from 'react';
import { useRuntime } from '../../../runtime/useRuntime';
import { ReportStore } from './ReportStore';

export function useReportStore(kind: ReportKind): ReportStore {
  const runtime = useRuntime();
  return useMemo(() => new ReportStore(runtime, kind), [runtime, kind]);
}
