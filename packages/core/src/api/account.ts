import { z } from 'zod';

export const identityProviderSchema = z.enum(['apple', 'google']);

/** The body of `POST /auth/session`. */
export const sessionRequestSchema = z.object({
  provider: identityProviderSchema,
  identityToken: z.string().min(1),
  /** The raw nonce. Apple's identity token carries its SHA-256. */
  nonce: z.string().nullish(),
  /** Apple gives the name to the app on the first sign-in, and never puts it in the token. */
  displayName: z.string().nullish(),
  /** Apple's one-time code, which lets the server revoke the sign-in on account deletion. */
  authorizationCode: z.string().nullish(),
});

/** The response of `POST /auth/session`. */
export const sessionResponseSchema = z.object({
  userId: z.string().min(1),
  displayName: z.string().nullable(),
  sessionToken: z.string().min(1),
});

export type IdentityProvider = z.infer<typeof identityProviderSchema>;
export type SessionRequest = z.infer<typeof sessionRequestSchema>;
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
