import { accountRecord, pendingNamesRecord, type Account } from '@tactwell/core/account';
import type { IdentityProvider } from '@tactwell/core/api';
import type { Records } from '../records/records';
import type { Keychain } from './AccountServices';
import { deleteSessionToken, readSessionToken } from './sessionToken';

/** Keeps the account record and the keychain's token consistent: a session needs both. */
export function createAccountStorage(records: Records, keychain: Keychain) {
  const record = records.open(accountRecord);
  const pendingNames = records.open(pendingNamesRecord);

  function setPendingName(provider: IdentityProvider, name: string | undefined) {
    return pendingNames.update((names) => ({ ...names, [provider]: name }));
  }

  return {
    async loadAccount(): Promise<Account | null> {
      const { status, value: account } = await record.load();
      if (account) return (await readSessionToken(keychain)) === null ? null : account;
      // A token without a record is from an earlier install.
      if (status === 'valid') await deleteSessionToken(keychain);
      return null;
    },

    /** Rejects, and leaves no token, if either write fails. */
    async saveAccount(account: Account, sessionToken: string): Promise<void> {
      await keychain.writeToken(sessionToken);
      if (!(await record.save(account))) {
        await deleteSessionToken(keychain);
        throw new Error(`Record "${accountRecord.key}" was not written`);
      }
      await setPendingName(account.provider, undefined);
    },

    async clearAccount(): Promise<void> {
      await Promise.all([deleteSessionToken(keychain), record.save(null)]);
    },

    /** Keeps `name` until an account is saved. Without `name`, returns that of a failed sign-in. */
    async resolveDisplayName(provider: IdentityProvider, name: string | null | undefined) {
      if (!name) return (await pendingNames.load()).value[provider];
      await setPendingName(provider, name);
      return name;
    },
  };
}
