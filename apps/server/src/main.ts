import { createRemoteJWKSet } from 'jose';
import { createAppleTokenClient } from './accounts/appleTokenClient.ts';
import { parseConfig, readEnvironment } from './config.ts';
import { createServer } from './createServer.ts';
import { openDatabase } from './database/openDatabase.ts';
import { exitWithError } from './errors.ts';
import { closeOnExitSignal } from './shutdown.ts';

async function startServer(): Promise<void> {
  const config = parseConfig(readEnvironment());
  const appleTokenClient = await createAppleTokenClient(config);
  const server = await createServer(config, await openDatabase(config.DATABASE_URL), {
    providers: {
      apple: {
        keySet: createRemoteJWKSet(new URL('https://appleid.apple.com/auth/keys')),
        clientIds: config.APPLE_CLIENT_ID ? [config.APPLE_CLIENT_ID] : [],
      },
      google: {
        keySet: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
        clientIds: config.GOOGLE_CLIENT_IDS,
      },
    },
    appleTokenClient,
  });
  if (config.APPLE_CLIENT_ID && !appleTokenClient) {
    server.log.warn(
      'APPLE_PRIVATE_KEY is not set: deleting an account will not revoke its sign-in',
    );
  }

  closeOnExitSignal(() => server.close());
  await server.listen({ host: config.HOST, port: config.PORT });
}

await startServer().catch(exitWithError);
