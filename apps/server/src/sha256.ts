import { createHash, type BinaryLike } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

export function computeSha256(data: BinaryLike): string {
  return createHash('sha256').update(data).digest('hex');
}

export async function computeFileSha256(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}
