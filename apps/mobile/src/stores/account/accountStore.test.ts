import { expect, it } from 'vitest';
import { respondWith } from '@test/support/fakeFetch.ts';
import { launchStores } from '@test/support/launchStores.ts';

const ACCOUNT = { userId: 'user-1', provider: 'apple', displayName: 'Ada' };
const SESSION = { userId: 'user-1', displayName: 'Ada', sessionToken: 'session-token' };

async function launchAccount(services) {
  const app = await launchStores(services);
  const [method] = app.signInMethods;
  return {
    ...app,
    ...app.account.getState(),
    requestCredential: method.requestCredential,
    signIn: () => app.account.getState().signIn(method),
    getAccount: () => app.account.getState().account,
    getToastMessage: () => app.toast.getState().toast?.message,
    relaunch: () => launchAccount({ storage: app.storage, keychain: app.keychain }),
  };
}

async function launchSignedIn() {
  const app = await launchAccount();
  app.fetch.mockImplementationOnce(respondWith(SESSION));
  await app.signIn();
  return app;
}

function expectSignedOut(app) {
  expect(app.getAccount()).toBeNull();
  expect(app.keychain.token).toBeNull();
}

function expectDeleteRequest(app, path) {
  expect(app.fetch.mock.lastCall).toMatchObject([
    app.config.apiUrl + path,
    { method: 'DELETE', headers: { Authorization: 'Bearer session-token' } },
  ]);
}

it('stays signed in after a relaunch', async () => {
  const app = await launchSignedIn();
  expect((await app.relaunch()).getAccount()).toEqual(ACCOUNT);
});

it('stores the session token in the keychain only', async () => {
  const app = await launchSignedIn();
  expect(app.keychain.token).toBe('session-token');
  expect([...app.storage.items.values()].join()).not.toContain('session-token');
});

it('opens one sign-in for a double tap', async () => {
  const app = await launchAccount();
  await Promise.all([app.signIn(), app.signIn()]);
  expect(app.requestCredential).toHaveBeenCalledOnce();
});

it('shows no error for a cancelled sign-in', async () => {
  const app = await launchAccount();
  app.requestCredential.mockResolvedValue(null);
  await app.signIn();
  expect(app.getToastMessage()).toBeUndefined();
  expectSignedOut(app);
});

it.each([
  ['the provider fails', (app) => app.requestCredential.mockRejectedValue(new Error('1000'))],
  ['the network is down', (app) => app.fetch.mockRejectedValue(new TypeError('failed'))],
  ['the server refuses', (app) => app.fetch.mockImplementation(respondWith({}, { status: 401 }))],
  ['the response is invalid', (app) => app.fetch.mockImplementation(respondWith('<html>'))],
  ['the keychain fails', (app) => app.keychain.writeToken.mockRejectedValue(new Error('locked'))],
  ['storage is full', (app) => (app.storage.failsWrites = true)],
])('stays signed out and says so when %s', async (_name, injectFailure) => {
  const app = await launchAccount();
  app.fetch.mockImplementation(respondWith(SESSION));
  injectFailure(app);
  await app.signIn();
  expect(app.getToastMessage()).toMatch(/^Couldn’t sign in/);
  expectSignedOut(app);
});

it('resends the name from a failed first sign-in, also after a relaunch', async () => {
  const app = await launchAccount();
  app.requestCredential.mockResolvedValue({ identityToken: 'first-token', displayName: 'Ada' });
  await app.signIn();

  const relaunched = await app.relaunch();
  await relaunched.signIn();
  expect(JSON.parse(relaunched.fetch.mock.lastCall[1].body)).toEqual({
    provider: 'apple',
    identityToken: 'identity-token',
    displayName: 'Ada',
  });
});

it('clears a token left by an earlier install', async () => {
  const { keychain } = await launchSignedIn();
  expectSignedOut(await launchAccount({ keychain }));
});

it('keeps the token when the account record cannot be read', async () => {
  const app = await launchSignedIn();
  app.storage.failsReads = true;
  await app.relaunch();
  expect(app.keychain.token).toBe('session-token');
});

it('launches signed out when the keychain cannot be read', async () => {
  const app = await launchSignedIn();
  app.keychain.readToken.mockRejectedValue(new Error('Decryption failed'));
  expect((await app.relaunch()).getAccount()).toBeNull();
});

it('ends the server session on sign-out', async () => {
  const app = await launchSignedIn();
  await app.signOut();
  expectDeleteRequest(app, '/auth/session');
});

it('signs out while offline, without an error', async () => {
  const app = await launchSignedIn();
  await app.signOut();
  expect(app.getToastMessage()).toBeUndefined();
  expectSignedOut(app);
});

it('deletes the account and keeps presets and use counts', async () => {
  const app = await launchSignedIn();
  app.usage.getState().reserveUse('recognize');
  await app.presets.getState().savePreset(1, 'Scales');
  app.fetch.mockImplementation(respondWith(undefined, { status: 204 }));

  expect(await app.deleteAccount()).toBe(true);
  expectDeleteRequest(app, '/account');
  const relaunched = await app.relaunch();
  expectSignedOut(relaunched);
  expect(relaunched.presets.getState().presets).toHaveLength(1);
  expect(relaunched.usage.getState().usage.counts.recognize).toBe(1);
});

it('stays signed in and says so when the account could not be deleted', async () => {
  const app = await launchSignedIn();
  expect(await app.deleteAccount()).toBe(false);
  expect(app.getToastMessage()).toBe(
    'Couldn’t delete your account. Check your internet connection.',
  );
  expect(app.getAccount()).toEqual(ACCOUNT);
});

it('asks for a new sign-in when the server refuses the session on deletion', async () => {
  const app = await launchSignedIn();
  app.fetch.mockImplementation(respondWith({}, { status: 401 }));
  await app.deleteAccount();
  expect(app.getToastMessage()).toMatch(/Sign in again to delete/);
  expectSignedOut(app);
});
