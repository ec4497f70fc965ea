import { valibotResolver } from '@hookform/resolvers/valibot';
import { joinRequestSchema } from '@wildland/core/api/incidentEndpoints';
import { formatInviteCode, parseInviteLink } from '@wildland/core/model/inviteCode';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useSession } from '../../runtime/useSession';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { FormTextField } from '../../ui/FormTextField';
import { Introduction } from '../../ui/Introduction';
import { Row } from '../../ui/layout';
import { QrScanner } from '../../ui/QrScanner';
import { Screen } from '../../ui/Screen';
import { useJoinIncident } from './useJoinIncident';

/** `linkedCode` is the code of the invite link that opened the screen; otherwise empty. */
export function JoinScreen({ linkedCode }: { linkedCode: string }): ReactNode {
  const isSignedIn = useSession().token !== null;
  const [isScanning, setIsScanning] = useState(false);
  const { joinIncident, isPending, errorMessage } = useJoinIncident();
  const { control, handleSubmit, setError, setValue } = useForm({
    resolver: valibotResolver(joinRequestSchema),
    defaultValues: { inviteCode: linkedCode && formatInviteCode(linkedCode) },
  });
  const submitForm = (): void => void handleSubmit(({ inviteCode }) => joinIncident(inviteCode))();

  function toggleScanner(): void {
    Keyboard.dismiss();
    setIsScanning(!isScanning);
  }

  function handleScan(text: string): void {
    const inviteCode = parseInviteLink(text);
    if (inviteCode === null) {
      setError('inviteCode', { message: 'That QR code isn’t an invite. Scan the one in Members.' });
      return;
    }
    setIsScanning(false);
    setValue('inviteCode', formatInviteCode(inviteCode));
    submitForm();
  }

  return (
    <Screen
      title="Join by code"
      footer={
        <Row gap="sm" wrap>
          <Button
            label={isScanning ? 'Stop' : 'Scan'}
            icon={isScanning ? X : ScanLine}
            variant="secondary"
            grow
            onPress={toggleScanner}
          />
          <Button
            label={isSignedIn ? 'Join' : 'Sign in to join'}
            grow
            isLoading={isPending}
            onPress={submitForm}
          />
        </Row>
      }
    >
      {isScanning ? (
        <QrScanner onScan={handleScan} />
      ) : (
        <Introduction
          icon={Users}
          message="Type the incident’s 8-character code, or scan it from a teammate’s Members screen."
        />
      )}
      <FormTextField
        control={control}
        name="inviteCode"
        label="Invite code"
        variant="screenTitle"
        maxFontSizeMultiplier={1.3}
        style={{ minHeight: 68, textAlign: 'center', letterSpacing: 4 }}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice message={errorMessage} />
    </Screen>
  );
}
