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
    deviceName: string | null;
    refreshedAt: Date;
    expiresAt: Date;
  };
  /** The latest unused sign-in mail of each address, which need not have an account. */
  magicLinks: {
    email: string;
    tokenHash: string;
    codeHash: string;
    attemptCount: number;
    expiresAt: Date;
  };
}
