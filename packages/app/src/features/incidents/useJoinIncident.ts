import { joinIncidentEndpoint } from '@wildland/core/api/incidentEndpoints';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import { useCapabilities, useSession } from '../../runtime/useSession';
import { useRequest } from '../../ui/feedback/useRequest';
import { useOpenMap } from './useIncidents';

const ERROR_MESSAGES = {
  unknown_invite_code: 'No incident has that code. Check it, or ask the owner for the current one.',
  subscription_required: 'Joining an incident needs a subscription.',
};

type PrerequisitePath = '/sign-in' | '/subscription?reason=join';

function usePrerequisitePath(): PrerequisitePath | null {
  const { token } = useSession();
  const { canShare } = useCapabilities();
  if (token === null) return '/sign-in';
  return canShare ? null : '/subscription?reason=join';
}

/** Joins by invite code, first leading through sign-in and the subscription where they are needed. */
export function useJoinIncident(): {
  joinIncident: (inviteCode: string) => void;
  isPending: boolean;
  errorMessage: string | undefined;
} {
  const { api, incidents, sync } = useRuntime();
  const openMap = useOpenMap();
  const isFocused = useIsFocused();
  const prerequisitePath = usePrerequisitePath();
  const deferredJoinRef = useRef<{ inviteCode: string; path: PrerequisitePath } | null>(null);

  const request = useRequest(async (inviteCode: string) => {
    const result = await api.callEndpoint(joinIncidentEndpoint, { inviteCode });
    if (result.ok) {
      await incidents.addJoinedIncident(result.value);
      openMap(result.value.id);
    }
    void sync.requestSync();
    return result;
  }, ERROR_MESSAGES);

  function joinIncident(inviteCode: string): void {
    if (prerequisitePath) {
      deferredJoinRef.current = { inviteCode, path: prerequisitePath };
      router.push(prerequisitePath);
    } else {
      request.sendRequest(inviteCode);
    }
  }

  const resumeJoin = useEffectEvent(() => {
    const deferredJoin = deferredJoinRef.current;
    deferredJoinRef.current = null;
    // An unchanged prerequisite means that the user backed out of it.
    if (deferredJoin && deferredJoin.path !== prerequisitePath)
      joinIncident(deferredJoin.inviteCode);
  });
  useEffect(() => {
    if (isFocused) resumeJoin();
  }, [isFocused]);

  return { joinIncident, isPending: request.isPending, errorMessage: request.errorMessage };
}
