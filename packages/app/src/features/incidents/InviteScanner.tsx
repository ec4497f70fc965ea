import { parseInviteLink } from '@wildland/core/model/inviteCode';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { QrScanner } from '../../ui/QrScanner';
import { Screen } from '../../ui/Screen';

interface InviteScannerProps {
  onScan: (inviteCode: string) => void;
  onCancel: () => void;
}

export function InviteScanner({ onScan, onCancel }: InviteScannerProps): ReactNode {
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleScan(text: string): void {
    const inviteCode = parseInviteLink(text);
    if (inviteCode !== null) onScan(inviteCode);
    else setErrorMessage('That QR code isn’t an invite. Scan the one in Members.');
  }

  return (
    <Screen
      title="Scan to join"
      subtitle="A teammate’s invite code"
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <Button label="Type the code" icon={Keyboard} variant="secondary" onPress={onCancel} />
        </>
      }
    >
      <QrScanner onScan={handleScan} />
    </Screen>
  );
}
