import { valibotResolver } from '@hookform/resolvers/valibot';
import { joinRequestSchema } from '@wildland/core/api/incidentEndpoints';
import { formatInviteCode } from '@wildland/core/model/inviteCode';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useSession } from '../../runtime/useSession';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { FormTextField } from '../../ui/FormTextField';
import { Introduction } from '../../ui/Introduction';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { InviteScanner } from './InviteScanner';
import { useJoinIncident } from './useJoinIncident';

/** `linkedCode` is the code of the invite link that opened the screen; otherwise empty. */
export function JoinScreen({ linkedCode }: { linkedCode: string }): ReactNode {
  const isSignedIn = useSession().token !== null;
  const [isScanning, setIsScanning] = useState(false);
  const { joinIncident, isPending, errorMessage } = useJoinIncident();
  const { control, handleSubmit, setValue } = useForm({
    resolver: valibotResolver(joinRequestSchema),
    defaultValues: { inviteCode: linkedCode && formatInviteCode(linkedCode) },
  });
  const submitForm = (): void => void handleSubmit(({ inviteCode }) => joinIncident(inviteCode))();

  function handleScan(inviteCode: string): void {
    setIsScanning(false);
    setValue('inviteCode', formatInviteCode(inviteCode));
    submitForm();
  }

  if (isScanning) {
    return <InviteScanner onScan={handleScan} onCancel={() => setIsScanning(false)} />;
  }
  return (
    <Screen
      title="Join by code"
      footer={
        <Row gap="sm" wrap>
          <Button
            label="Scan"
            icon={ScanLine}
            variant="secondary"
            grow
            onPress={() => setIsScanning(true)}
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
      <Introduction
        icon={Users}
        message="Type the incident’s 8-character code, or scan it from a teammate’s Members screen."
      />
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
