import type { Generated } from 'kysely';

declare module '../db/tables' {
  interface Tables {
    accounts: { id: string; email: string; createdAt: string };
    sessions: { tokenHash: Buffer; accountId: string; expiresAt: string };
    signInCodes: {
      id: string;
      email: string;
      codeHash: Buffer;
      ipAddress: string;
      attemptCount: Generated<number>;
      used: Generated<boolean>;
      createdAt: string;
      expiresAt: string;
    };
  }
}
