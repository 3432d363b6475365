export const LOOPBACK_HOST = '127.0.0.1';
export const PREVIEW_PORT = Number(process.env.PORT ?? 5173);
export const API_PORT = Number(process.env.API_PORT ?? 8787);
