import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { ModalSheet } from '../../ui/ModalSheet';
import { Notice } from '../../ui/Notice';
import { QrScanner } from '../../ui/QrScanner';
import { fileLinkSchema } from './fileLink';
import { useImportController } from './ImportController';

export function ScanSheet({ onClose }: { onClose: () => void }): ReactNode {
  const controller = useImportController();
  const [isCodeInvalid, setIsCodeInvalid] = useState(false);

  function openScannedLink(text: string): void {
    const link = v.safeParse(fileLinkSchema, text);
    if (link.success) controller.openLink(link.output);
    else setIsCodeInvalid(true);
  }

  return (
    <ModalSheet
      title="Scan QR code"
      subtitle="Point the camera at the map’s code"
      onClose={onClose}
    >
      {isCodeInvalid && <Notice tone="warning" message="That code isn’t a link to a file." />}
      <QrScanner onScan={openScannedLink} />
    </ModalSheet>
  );
}
