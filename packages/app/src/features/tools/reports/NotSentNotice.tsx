import type { ReportKind } from '@wildland/core/reports/report';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactNode } from 'react';
import { Notice } from '../../../ui/Notice';

export function NotSentNotice({ kind }: { kind: ReportKind }): ReactNode {
  return kind === 'medical' ? (
    <Notice
      tone="danger"
      icon={PhoneOff}
      message="This app has not called for help. Use your radio or call 911."
    />
  ) : (
    <Notice message="This app doesn’t send the report. Read it to dispatch." />
  );
}
