import { z } from 'zod';

/** The multipart field of `POST /recognize` that holds the recording. */
export const RECOGNIZE_AUDIO_FIELD = 'audio';

const requiredTextSchema = z.string().trim().min(1);

export const httpsUrlSchema = z
  .string()
  .trim()
  .regex(/^https:\/\/[^\s/?#]+\S*$/i);

// An invalid optional field counts as absent, so that it does not cost the whole match.
const optionalTextSchema = requiredTextSchema.optional().catch(undefined);
const optionalUrlSchema = httpsUrlSchema.optional().catch(undefined);

const trackLinksSchema = z.object({
  appleMusic: optionalUrlSchema,
  shazam: optionalUrlSchema,
  youtube: optionalUrlSchema,
});

const trackDetailsSchema = z.object({
  title: requiredTextSchema,
  artist: requiredTextSchema.catch('Unknown artist'),
  album: optionalTextSchema,
  coverUrl: optionalUrlSchema,
  links: trackLinksSchema.catch({}),
});

export const recognizedTrackSchema = trackDetailsSchema.extend({
  providerTrackId: requiredTextSchema,
});

/** The response of `POST /recognize`. */
export const recognizeResponseSchema = z.discriminatedUnion('matched', [
  recognizedTrackSchema.extend({ matched: z.literal(true) }),
  z.object({ matched: z.literal(false) }),
]);

export type TrackLinks = z.infer<typeof trackLinksSchema>;
export type TrackDetails = z.infer<typeof trackDetailsSchema>;
export type RecognizedTrack = z.infer<typeof recognizedTrackSchema>;
export type RecognizeResponse = z.infer<typeof recognizeResponseSchema>;
