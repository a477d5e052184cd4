import { z } from 'zod';

import type { ContactRequest } from '../../ports/contact';

export const MAX_MESSAGE_LENGTH = 5000;

const MAX_APP_VERSION_LENGTH = 64;

/** The longest address that SMTP carries (RFC 5321). */
const MAX_ADDRESS_LENGTH = 254;

/** No control character and no line or paragraph separator, because the version goes into the mail's subject. */
const SINGLE_LINE_PATTERN = /^[^\u0000-\u001f\u007f-\u009f\u2028\u2029]*$/;

/** The rules of the contact form and of `POST /contact`. A blank `replyTo` parses to `undefined`. */
export const contactRequestSchema = z.object({
  message: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
  appVersion: z
    .string()
    .regex(SINGLE_LINE_PATTERN, 'Invalid string: expected a single line')
    .trim()
    .min(1)
    .max(MAX_APP_VERSION_LENGTH),
  replyTo: z
    .string()
    .trim()
    .transform((address) => (address === '' ? undefined : address))
    .pipe(z.email().max(MAX_ADDRESS_LENGTH).optional())
    .optional(),
}) satisfies z.ZodType<ContactRequest>;

/** The subject of a mail from the server and of a draft in the phone's mail app. */
export function getContactSubject(appVersion: string): string {
  return `Sound Trigger ${appVersion} feedback`;
}
