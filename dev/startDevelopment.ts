import { createServer } from 'vite';

const previewServer = await createServer({ root: import.meta.dirname });
await previewServer.listen();
previewServer.printUrls();
