import { randomUUID } from 'node:crypto';
import { signOutEndpoint } from '@wildland/core/api/authEndpoints';
import { removeMemberEndpoint } from '@wildland/core/api/incidentEndpoints';
import { removePositionEndpoint } from '@wildland/core/api/positionEndpoints';
import { NO_ENTITLEMENT, type EntitlementStatus } from '@wildland/core/model/entitlement';
import type { Role } from '@wildland/core/model/member';
import { describe, expect, test } from 'vitest';
import { ensureUser } from '../auth/accounts';
import { createSession } from '../auth/sessions';
import { writeEntitlement } from '../billing/entitlements';
import { getRoomName, publishEvent } from '../realtime/events';
import { listRetainedPositions } from '../realtime/positionStore';
import { buildReport } from '../realtime/testing/buildReport';
import { createIncidentWithFeature } from '../sync/testing/syncFixtures';
import { setUpTestServer } from '../testing/TestServer';
import { openSocket } from '../testing/testSocket';
import { addMember } from './memberships';
import { createActions, type ActionName } from './testing/incidentActions';

const server = setUpTestServer();

const OWNER = ['owner'];
const EDITORS = ['editor', ...OWNER];
const SUBSCRIBED_MEMBERS = ['viewer', ...EDITORS];
const UNSUBSCRIBED_EDITORS = ['editor with status none', 'editor with status expired'];
const ALL_MEMBERS = [...UNSUBSCRIBED_EDITORS, ...SUBSCRIBED_MEMBERS];

const ALLOWED_ACTORS: Record<ActionName, string[]> = {
  'pull a feature': SUBSCRIBED_MEMBERS,
  'pull a feature through another incident': SUBSCRIBED_MEMBERS,
  'pull the members': SUBSCRIBED_MEMBERS,
  'pull the invite code': EDITORS,
  'read feature history': ALL_MEMBERS,
  'read a feature version': ALL_MEMBERS,
  'create a feature': EDITORS,
  'edit a feature': EDITORS,
  'delete a feature': EDITORS,
  'edit a feature through another incident': [],
  'edit a feature through the personal map': [],
  'list a photo': SUBSCRIBED_MEMBERS,
  'download a photo': SUBSCRIBED_MEMBERS,
  'upload a photo': EDITORS,
  'delete a photo': EDITORS,
  'rename the incident': OWNER,
  'archive the incident': OWNER,
  'delete the incident': OWNER,
  'create the incident again': OWNER,
  'regenerate the invite code': OWNER,
  'set a role': OWNER,
  'transfer ownership': OWNER,
  'remove a member': OWNER,
  'join with the invite code': ['non-member', ...SUBSCRIBED_MEMBERS],
  'leave the incident': [...UNSUBSCRIBED_EDITORS, 'viewer', 'editor'],
  'report a position': SUBSCRIBED_MEMBERS,
};

/** Unlike `server.createUser`, hashes no password, which would dominate the time of these tests. */
async function createActor(
  incidentId: string,
  role: Role | null,
  status: EntitlementStatus = 'active',
) {
  const userId = await ensureUser(server.db, `${randomUUID()}@example.com`);
  await writeEntitlement(server.db, userId, { ...NO_ENTITLEMENT, status });
  if (role) await addMember(server.db, { incidentId, userId, role });
  return { userId, token: await createSession(server.context, userId) };
}

type Actor = Awaited<ReturnType<typeof createActor>>;

/** An incident and one user for each relation to it. The owner is last, since their actions can end it. */
async function createFixture() {
  const { incident, owner, creation } = await createIncidentWithFeature(server);
  const { id: incidentId, inviteCode } = incident;
  const actors = {
    'signed-out editor': await createActor(incidentId, 'editor'),
    'non-member': await createActor(incidentId, null),
    'removed member': await createActor(incidentId, 'editor'),
    'editor with status none': await createActor(incidentId, 'editor', 'none'),
    'editor with status expired': await createActor(incidentId, 'editor', 'expired'),
    viewer: await createActor(incidentId, 'viewer'),
    editor: await createActor(incidentId, 'editor'),
    owner,
  };
  await server.postRequest(actors['signed-out editor'], signOutEndpoint, {});
  await server.postRequest(owner, removeMemberEndpoint, {
    incidentId,
    userId: actors['removed member'].userId,
  });

  const { userId } = await createActor(incidentId, 'editor');
  const { featureId } = creation;
  const target = { incidentId, inviteCode, userId, featureId, attachmentId: randomUUID() };
  const ownerActions = createActions(server, owner, target);
  await ownerActions['upload a photo'](target.attachmentId);
  return { actors, target, ownerActions };
}

type Fixture = Awaited<ReturnType<typeof createFixture>>;

async function filterActors({ actors }: Fixture, isMatch: (actor: Actor) => unknown) {
  const names: string[] = [];
  for (const [name, actor] of Object.entries(actors)) if (await isMatch(actor)) names.push(name);
  return names;
}

/** Connects each actor, and returns the sockets that the server did not close. */
async function connectActors({ actors }: Fixture) {
  const sockets = new Map<Actor, Awaited<ReturnType<typeof openSocket>>>();
  for (const actor of Object.values(actors)) {
    const socket = await openSocket(server);
    socket.sendMessage({ type: 'authenticate', token: actor.token });
    const outcome = await Promise.race([socket.readMessage('subscribed'), socket.closeCode]);
    if (typeof outcome !== 'number') sockets.set(actor, socket);
  }
  return sockets;
}

test.each(Object.entries(ALLOWED_ACTORS))('%s: %j', async (actionName, expectedActors) => {
  const fixture = await createFixture();

  const allowedActors = await filterActors(fixture, (actor) =>
    createActions(server, actor, fixture.target)[actionName as ActionName](),
  );

  expect(allowedActors).toEqual(expectedActors);
});

describe('socket events', () => {
  const reportPosition = ({ ownerActions }: Fixture) => ownerActions['report a position']();

  test.each([
    ['feature-changed', ({ ownerActions }: Fixture) => ownerActions['edit a feature']()],
    ['incident-changed', ({ ownerActions }: Fixture) => ownerActions['rename the incident']()],
    ['position', reportPosition],
    [
      'position-removed',
      async (fixture: Fixture) => {
        await reportPosition(fixture);
        await server.postRequest(fixture.actors.owner, removePositionEndpoint, fixture.target);
      },
    ],
  ] as const)('only subscribed members receive %s', async (type, triggerEvent) => {
    const fixture = await createFixture();
    const sockets = await connectActors(fixture);

    await triggerEvent(fixture);

    const receivers = await filterActors(fixture, async (actor) => {
      // Events arrive in order, so a socket that reads the sentinel first did not get the event.
      const roomName = getRoomName(null, actor.userId);
      const sentinel = { type, isSentinel: true } as never;
      await publishEvent(server.db, { type: 'room-message', roomName, message: sentinel });
      const message = await sockets.get(actor)?.readMessage(type);
      return message && !('isSentinel' in message);
    });
    expect(receivers).toEqual(SUBSCRIBED_MEMBERS);
  });

  test('only subscribed members receive stored positions on connecting', async () => {
    const fixture = await createFixture();
    await reportPosition(fixture);

    const sockets = await connectActors(fixture);

    const receivers = await filterActors(fixture, async (actor) => {
      const socket = sockets.get(actor);
      if (!socket) return false;
      // Signing out closes the socket, after any snapshot that it was due.
      await server.postRequest(actor, signOutEndpoint, {});
      await socket.closeCode;
      return socket.receivedTexts.some((text) => text.includes(fixture.actors.owner.userId));
    });
    expect(receivers).toEqual(SUBSCRIBED_MEMBERS);
  });

  test('only subscribed members can send position', async () => {
    const fixture = await createFixture();
    const report = buildReport(server, fixture.target.incidentId);

    for (const socket of (await connectActors(fixture)).values()) {
      socket.sendMessage({ type: 'position', ...report });
    }

    await expect
      .poll(async () => {
        const positions = await listRetainedPositions(server.context, [report.incidentId]);
        return filterActors(fixture, (actor) =>
          positions.some(({ userId }) => userId === actor.userId),
        );
      })
      .toEqual(SUBSCRIBED_MEMBERS);
  });
});

test('only sign-in and public data answer without a session', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const productionPaths = Object.keys(paths).filter((path) => !path.startsWith('/dev/'));

  const publicPaths: string[] = [];
  for (const path of productionPaths) {
    const { status } = await fetch(server.url + path, { method: 'POST' });
    if (status !== 401) publicPaths.push(path);
  }

  expect(publicPaths.sort()).toEqual([
    '/auth/magic-link/preview',
    '/auth/magic-link/request',
    '/auth/magic-link/verify',
    '/auth/password',
    '/auth/password/reset',
    '/base-maps/list',
    '/billing/products',
    '/live-fire/weather-alerts',
  ]);
});
