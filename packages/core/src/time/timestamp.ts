import { z } from 'zod';

/** The form of every stored instant: milliseconds since the Unix epoch. */
export const timestampSchema = z.number();
