import { REALTIME_PATH } from '@wildland/core/api/realtimeMessages';
import { reportPositionEndpoint } from '@wildland/core/api/positionEndpoints';
import { buildPositionReport, type LivePosition } from '@wildland/core/location/livePosition';
import type { LocationFix } from '@wildland/core/location/locationFix';
import { buildFix } from '@wildland/core/testing/locationFactories';
import { TestNetwork } from '../../../../../../test/support/TestNetwork';
import { server } from '../../../testing/testServices';

export function reportMemberPosition(
  incident: { id: string },
  user: { token: string },
  overrides: Partial<LocationFix> = {},
) {
  const fix = buildFix({ timeMs: Date.now(), ...overrides });
  return server.postRequest(user, reportPositionEndpoint, buildPositionReport(incident.id, fix));
}

/** The positions that a device of `user` receives on connecting. */
export function readServerPositions({ token }: { token: string }): Promise<LivePosition[]> {
  const socket = new TestNetwork().openSocket(server.url.replace('http', 'ws') + REALTIME_PATH);
  socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', token }));
  return new Promise((resolve) => {
    socket.onmessage = ({ data }) => {
      const message = JSON.parse(data);
      if (message.type !== 'position-snapshot') return;
      socket.close();
      resolve(message.positions);
    };
  });
}
