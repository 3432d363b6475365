import multipart from '@fastify/multipart';
import { RECOGNIZE_AUDIO_FIELD, type RecognizeResponse } from '@tactwell/core/api';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Config } from '../config.ts';
import { getErrorMessage } from '../errors.ts';
import { HttpError } from '../http/HttpError.ts';
import { createRecognizer } from './recognizer.ts';

const MAX_UPLOAD_MEBIBYTES = 5;
const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEBIBYTES * 2 ** 20;
const TOO_LARGE_MESSAGE = `The upload is larger than the limit of ${MAX_UPLOAD_MEBIBYTES} MiB`;

async function readRecording(request: FastifyRequest): Promise<Buffer> {
  // The multipart limit is reported only after the whole upload has arrived.
  if (Number(request.headers['content-length']) > MAX_UPLOAD_BYTES) {
    throw new HttpError(413, TOO_LARGE_MESSAGE);
  }

  try {
    const part = request.isMultipart() ? await request.file() : undefined;
    const file = await part?.toBuffer();
    if (file && part?.fieldname === RECOGNIZE_AUDIO_FIELD) return file;
  } catch (error) {
    throw error instanceof request.server.multipartErrors.RequestFileTooLargeError
      ? new HttpError(413, TOO_LARGE_MESSAGE)
      : new HttpError(400, `The multipart body is invalid: ${getErrorMessage(error)}`);
  }
  throw new HttpError(400, `Expected a multipart file in the field "${RECOGNIZE_AUDIO_FIELD}"`);
}

export async function addRecognitionRoutes(server: FastifyInstance, config: Config) {
  await server.register(multipart, {
    limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024 },
  });
  const recognizer = createRecognizer(config, server.log);
  server.addHook('onClose', recognizer.close);

  server.post('/recognize', async (request, reply): Promise<RecognizeResponse> => {
    const recording = await readRecording(request);
    const { track, decodeDurationMs } = await recognizer.recognizeRecording(recording);
    reply.header('server-timing', `decode;dur=${decodeDurationMs.toFixed(1)}`);
    return track ? { matched: true, ...track } : { matched: false };
  });
}
