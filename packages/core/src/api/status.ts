import { z } from 'zod';

/** The response of `GET /health`. */
export const healthResponseSchema = z.object({ status: z.literal('ok') });

/** The body of every 4xx and 5xx response. */
export const errorResponseSchema = z.object({
  statusCode: z.number(),
  error: z.string(),
  message: z.string(),
});

export type HealthResponse = z.infer<typeof healthResponseSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
