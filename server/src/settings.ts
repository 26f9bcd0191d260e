import * as z from 'zod';

const wholeNumber = z.coerce.number<string>().int();

const proxy = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const trustedProxies = z
  .string()
  .trim()
  .toLowerCase()
  .transform(text =>
    ['true', 'false', 'none'].includes(text)
      ? text === 'true'
      : text.split(',').map(part => part.trim()),
  )
  .refine(
    value => !Array.isArray(value) || z.array(proxy).safeParse(value).success,
    'expected loopback, uniquelocal, addresses or ranges with commas between, true or false',
  );

const settingsSchema = z.object({
  PORT: wholeNumber.min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// address')
    .optional(),
  STORE_API_KEY: z.string().trim().optional(),
  STORE_API_URL: z
    .url({protocol: /^https?$/})
    .default('https://apis.data.go.kr/B553077/api/open/sdsc2'),
  STORE_API_DAILY_CALLS: wholeNumber.positive().default(8000),
  EDITOR_PASSWORD: z.string().optional(),
  RATE_LIMIT_PER_MINUTE: wholeNumber.positive().default(1200),
  TRUST_PROXY: trustedProxies.prefault('loopback'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Reads the settings; a variable set to nothing counts as unset. */
export function readSettings(
  env: Record<string, string | undefined>,
): Settings {
  const given = Object.entries(env).filter(([, value]) => value?.trim());
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    throw new Error(
      parsed.error.issues
        .map(issue => `${issue.path.join('.')} is not valid: ${issue.message}`)
        .join('; '),
    );
  }
  return parsed.data;
}
