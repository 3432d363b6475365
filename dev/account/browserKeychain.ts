import { del, get, set } from 'idb-keyval';
import type { Keychain } from '@/services/account/AccountServices';

const TOKEN_KEY = 'keychain/sessionToken';

export const browserKeychain: Keychain = {
  readToken: async () => (await get<string>(TOKEN_KEY)) ?? null,
  writeToken: (token) => set(TOKEN_KEY, token),
  deleteToken: () => del(TOKEN_KEY),
};
