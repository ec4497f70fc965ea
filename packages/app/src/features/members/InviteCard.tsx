import { canManageIncident } from '@wildland/core/access/roles';
import { APP_NAME } from '@wildland/core/api/appLinks';
import type { Incident } from '@wildland/core/model/incident';
import { buildInviteLinks, formatInviteCode } from '@wildland/core/model/inviteCode';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useRuntime } from '../../runtime/useRuntime';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { useRequest } from '../../ui/feedback/useRequest';
import { Column, Row } from '../../ui/layout';
import { ModalSheet } from '../../ui/ModalSheet';
import { QrCode } from '../../ui/QrCode';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrowLayout } from '../../ui/useWindowClass';
import { MEMBER_ERROR_MESSAGES, regenerateInviteCode } from './memberRequests';

const THUMBNAIL_SIZE = 88;

interface InviteCardProps {
  incident: Incident;
  inviteCode: string;
}

export function InviteCard({ incident, inviteCode }: InviteCardProps): ReactNode {
  const runtime = useRuntime();
  const { confirmAction, showError, showToast } = useFeedback();
  const windowHeight = useWindowDimensions().height;
  const isNarrow = useIsNarrowLayout();
  const [isQrEnlarged, setIsQrEnlarged] = useState(false);
  const regeneration = useRequest(
    () => regenerateInviteCode(runtime, incident.id),
    MEMBER_ERROR_MESSAGES,
  );
  const formattedCode = formatInviteCode(inviteCode);
  // The backend also serves the desktop app.
  const { phoneUrl, phonePageUrl, desktopUrl } = buildInviteLinks(
    inviteCode,
    runtime.services.apiUrl,
  );

  async function shareInvite(): Promise<void> {
    const invitation = `Join ${incident.name} in ${APP_NAME} with code ${formattedCode}.`;
    try {
      const outcome = await runtime.services.shareSheet.shareText(
        `${invitation}\nPhone: ${phonePageUrl}\nDesktop: ${desktopUrl}`,
      );
      if (outcome === 'copied') showToast('Invite copied');
    } catch {
      showError('Couldn’t share the invite. Read out the code, or show the QR code.');
    }
  }

  async function confirmRegeneration(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Replace the invite code?',
      message: 'The current code and its links stop working. Everyone who has joined stays.',
      confirmLabel: 'Replace',
    });
    if (isConfirmed) regeneration.sendRequest();
  }

  return (
    <Card>
      <Row gap="sm">
        <Column grow gap="xs">
          <Text variant="sectionLabel" color="textMuted">
            Invite code
          </Text>
          <Text selectable variant="screenTitle" style={styles.code}>
            {formattedCode}
          </Text>
          <Text variant="secondary" color="textMuted" numberOfLines={3}>
            Joins {incident.name} as an editor
          </Text>
        </Column>
        {!isNarrow && (
          <Touchable
            aria-label="Enlarge QR code"
            onPress={() => setIsQrEnlarged(true)}
            style={styles.thumbnail}
          >
            <QrCode text={phoneUrl} label="Invite QR code" />
          </Touchable>
        )}
      </Row>
      <ErrorNotice message={regeneration.errorMessage} />
      <Row gap="sm" wrap>
        <Button label="Share" icon={Share} grow onPress={() => void shareInvite()} />
        {isNarrow && (
          <Button label="QR code" variant="secondary" grow onPress={() => setIsQrEnlarged(true)} />
        )}
        {canManageIncident(incident.role) && (
          <Button
            label="New code"
            icon={RefreshCw}
            variant="secondary"
            grow
            isLoading={regeneration.isPending}
            onPress={() => void confirmRegeneration()}
          />
        )}
      </Row>
      {isQrEnlarged && (
        <ModalSheet
          title="Scan to join"
          subtitle={incident.name}
          onClose={() => setIsQrEnlarged(false)}
        >
          <QrCode text={phoneUrl} label="Invite QR code" maxSize={windowHeight / 2} />
          <Text variant="screenTitle" align="center" style={styles.code}>
            {formattedCode}
          </Text>
        </ModalSheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2 },
  thumbnail: { width: THUMBNAIL_SIZE },
});
