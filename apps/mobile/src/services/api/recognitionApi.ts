import { RECOGNIZE_AUDIO_FIELD } from '@tactwell/core/api';
import { parseRecognizeResponse, type AttemptOutcome } from '@tactwell/core/recognition';
import type { AudioFormPart } from '../recognition/Recorder';
import { sendApiRequest, type ApiServices } from './apiRequest';

export async function recognizeAudio(
  services: ApiServices,
  audio: AudioFormPart,
  sessionToken: string | null,
): Promise<AttemptOutcome> {
  const body = new FormData();
  body.append(RECOGNIZE_AUDIO_FIELD, audio);
  const result = await sendApiRequest(services, {
    method: 'POST',
    path: '/recognize',
    sessionToken,
    body,
  });

  if (result.type === 'success') return parseRecognizeResponse(result.body);
  return { type: result.type === 'unreachable' ? 'offline' : 'noMatch' };
}
