import { z } from 'zod';

/** A random (version 4) UUID that the app creates once and sends as `Authorization: Bearer ID`. */
export const anonymousIdSchema = z.uuidv4();
