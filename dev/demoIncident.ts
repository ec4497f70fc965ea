import type { Position } from '@wildland/core/model/geometry';
import type { Role } from '@wildland/core/model/member';
import type { DevUser } from './devEndpoints';

export const DEMO_INCIDENT_ID = '7c1f6f0e-52d4-4c57-9a3b-0d6e5b1a2c40';

export const DEMO_INCIDENT = { name: 'Granite Creek', number: 'CA-SNF-000412' };

/** A demo account, named for its position on the incident. */
export interface DemoUser extends DevUser {
  /** Null for an account that has not joined the demo incident. */
  role: Role | null;
  startPosition: Position;
}

function defineDemoUser(
  displayName: string,
  callsign: string,
  role: Role | null,
  startPosition: Position,
): DemoUser {
  const email = `${displayName.toLowerCase().replaceAll(' ', '-')}@example.com`;
  return {
    email,
    password: 'fireline',
    displayName,
    callsign,
    entitlementStatus: 'active',
    role,
    startPosition,
  };
}

export const DEMO_USERS = {
  division: defineDemoUser('Division A', 'DIV A', 'owner', [-119.5118, 37.7396]),
  crew: defineDemoUser('Crew 7', 'CREW 7', 'editor', [-119.5046, 37.7452]),
  lookout: defineDemoUser('Lookout 1', 'LOOKOUT 1', 'editor', [-119.5105, 37.7556]),
  observer: defineDemoUser('Field Observer 1', 'FOBS 1', 'editor', [-119.4975, 37.7262]),
  medic: defineDemoUser('Medic 4', 'MEDIC 4', 'viewer', [-119.5132, 37.7286]),
  engine: defineDemoUser('Engine 341', 'E-341', null, [-119.5186, 37.7322]),
};
