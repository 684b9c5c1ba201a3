import accounts from './accounts.json' with { type: 'json' };

export interface SeedAccount {
  purpose: string;
  email: string;
  password: string;
}

export const SEED_ACCOUNTS: SeedAccount[] = accounts;

export function getSeedAccount(purpose: string): SeedAccount {
  const account = SEED_ACCOUNTS.find((candidate) => candidate.purpose === purpose);
  if (!account) throw new Error(`accounts.json has no account with purpose "${purpose}".`);
  return account;
}
