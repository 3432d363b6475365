import { Piscina } from 'piscina';

/** Returns a pool of threads that each run the default export of the module at `moduleUrl`. */
export function createWorkerPool<Task, Result>(
  moduleUrl: URL,
  threadCount: number,
  workerData?: unknown,
) {
  return new Piscina<Task, Result>({
    filename: moduleUrl.href,
    execArgv: ['--import', new URL('registerTsx.js', import.meta.url).href],
    minThreads: threadCount,
    maxThreads: threadCount,
    workerData,
    // By default an idle thread blocks its event loop and would miss a closed database connection.
    atomics: 'disabled',
  });
}
