import type { Generated } from 'kysely';

export interface AuthTables {
  users: {
    userId: Generated<string>;
    email: string;
    displayName: string;
    callsign: string | null;
    passwordHash: string | null;
    createdAt: Generated<Date>;
  };
  sessions: {
    sessionId: Generated<string>;
    userId: string;
    tokenHash: string;
    createdAt: Date;
    expiresAt: Date;
  };
}
