import type { FastifyBaseLogger } from 'fastify';
import type { Config } from '../config.ts';
import { HttpError } from '../http/HttpError.ts';
import { createWorkerPool } from '../workers/createWorkerPool.ts';
import type { Recognition, WorkerResult } from './recognitionWorker.ts';

/** The app stops waiting at this point. It includes the time spent in the queue. */
const TIMEOUT_MS = 20_000;

/** Recognizes recordings on worker threads, with a bounded queue. */
export function createRecognizer(config: Config, log: FastifyBaseLogger) {
  const pool = createWorkerPool<Uint8Array, WorkerResult>(
    new URL('recognitionWorker.ts', import.meta.url),
    config.WORKER_COUNT,
    { databaseUrl: config.DATABASE_URL },
  );
  pool.on('error', (error: unknown) => log.error(error, 'An idle recognition worker failed'));

  async function recognizeRecording(file: Uint8Array): Promise<Recognition> {
    if (pool.queueSize >= config.MAX_QUEUED_RECOGNITIONS) {
      throw new HttpError(503, 'The recognition queue is full');
    }

    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const result = await pool.run(file, { signal }).catch((error: unknown) => {
      throw signal.aborted ? new HttpError(503, 'Recognition timed out') : error;
    });
    if ('statusCode' in result) throw new HttpError(result.statusCode, result.message);
    return result;
  }

  return { recognizeRecording, close: () => pool.destroy() };
}
