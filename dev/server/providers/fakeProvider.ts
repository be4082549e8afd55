import { randomUUID } from 'node:crypto';
import type { ServerResponse } from 'node:http';

import { DomainError } from '@daylark/core';
import type { OAuthProviderName } from '@daylark/server/src/adapters/calendarProviders.ts';
import type { Clock } from '@daylark/server/src/dependencies.ts';

import { FakeAccount } from './fakeAccount.ts';
import { createAccountId } from './fakeIds.ts';
import { seedEdgeCases } from './seedEdgeCases.ts';
import { seedSample } from './seedSample.ts';
import type { SeedName } from './types.ts';

export type AccountOptions = { email?: string; seed?: SeedName; timeZone?: string };

/** The accounts of a fake Google or Outlook. */
export class FakeProvider {
  /** The responses that a `noResponse` fault holds open. */
  readonly stalledResponses = new Set<ServerResponse>();
  private readonly accountsById = new Map<string, FakeAccount>();

  constructor(
    readonly name: OAuthProviderName,
    readonly clock: Clock,
  ) {}

  /** Returns the existing account unchanged if `email` already has one. */
  createAccount(options: AccountOptions = {}): FakeAccount {
    const { email = `${randomUUID()}@example.com`, seed, timeZone = 'UTC' } = options;
    const existingAccount = this.accountsById.get(createAccountId(this.name, email));
    if (existingAccount) return existingAccount;
    const account = new FakeAccount(this.name, email, this.clock);
    account.timeZone = timeZone;
    if (seed === 'sample') seedSample(account, this.clock.now());
    if (seed === 'edgeCases') seedEdgeCases(account, this.clock.now());
    this.accountsById.set(account.id, account);
    return account;
  }

  getAccount(email: string): FakeAccount {
    const account = this.accountsById.get(createAccountId(this.name, email));
    if (!account) throw new DomainError('not_found', `${this.name} has no account ${email}.`);
    return account;
  }

  /** Finds the account that issued `token`, even if the token is revoked or expired. */
  findTokenOwner(token: string): FakeAccount | undefined {
    return this.accountsById.get(token.split('.')[0] ?? '');
  }

  listAccounts(): FakeAccount[] {
    return [...this.accountsById.values()];
  }

  /** Lets the HTTP server stop without waiting for its clients' timeouts. */
  closeStalledResponses(): void {
    for (const account of this.listAccounts()) account.clearFaults();
    for (const response of this.stalledResponses) response.destroy();
  }
}

export type CalendarFakes = Record<OAuthProviderName, FakeProvider>;

export function createCalendarFakes(clock: Clock): CalendarFakes {
  return { google: new FakeProvider('google', clock), outlook: new FakeProvider('outlook', clock) };
}
