// Preloaded into the production server, so that it gets Apple's and Google's keys from the test.
const KEY_SET_URLS = [
  'https://appleid.apple.com/auth/keys',
  'https://www.googleapis.com/oauth2/v3/certs',
];

globalThis.fetch = async (url) =>
  KEY_SET_URLS.includes(String(url))
    ? new Response(process.env.PROVIDER_KEYS_JSON)
    : new Response(null, { status: 404 });
