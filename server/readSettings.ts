import { z } from 'zod';

import type { SmtpSettings } from './smtpMailer';
import { ALL_IPV4_INTERFACES } from './startServer';

export interface ServerSettings {
  host: string;
  port: number;
  smtp: SmtpSettings;
  trustedProxies?: string[];
}

const PORT_RULE = 'must be an integer from 0 to 65535';
const PROXY_RULE = 'must be a comma-separated list of IP addresses, CIDR ranges, loopback, linklocal or uniquelocal';

const mailboxSchema = z.string().regex(/^.+@.+$/, 'must be an e-mail address');
const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  PROXY_RULE,
);

const environmentSchema = z.object({
  HOST: z.union([z.ipv4(), z.ipv6()], 'must be an IP address').default(ALL_IPV4_INTERFACES),
  PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65_535, PORT_RULE),
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp:// or smtps:// URL' }),
  CONTACT_FROM: mailboxSchema,
  CONTACT_TO: mailboxSchema,
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((proxy) => proxy.trim()))
    .pipe(z.array(proxySchema))
    .optional(),
});

/** Throws an error that names each missing or invalid variable. It quotes no value, since `SMTP_URL` has a password. */
export function readSettings(environment: Record<string, string | undefined>): ServerSettings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = environmentSchema.safeParse(variables);
  if (!result.success) {
    const problems = Object.entries(z.flattenError(result.error).fieldErrors).map(
      ([name, [rule]]) => `${name} ${name in variables ? rule : 'is not set'}`,
    );
    throw new Error(problems.join('; '));
  }

  const { HOST, PORT, SMTP_URL, CONTACT_FROM, CONTACT_TO, TRUST_PROXY } = result.data;
  return {
    host: HOST,
    port: PORT,
    smtp: { url: SMTP_URL, from: CONTACT_FROM, to: CONTACT_TO },
    trustedProxies: TRUST_PROXY,
  };
}
