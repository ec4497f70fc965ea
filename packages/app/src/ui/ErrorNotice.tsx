import type { ReactNode } from 'react';
import { Notice } from './Notice';

/** The inline error of a form or request. It renders nothing without a `message`. */
export function ErrorNotice({ message }: { message: string | undefined }): ReactNode {
  return message !== undefined && <Notice tone="danger" message={message} />;
}
