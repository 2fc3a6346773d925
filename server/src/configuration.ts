import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { MAX_ANSWER_TIMEOUT_MS } from '@hushleaf/contract/answers';
import { z } from 'zod';

const createIntegerSchema = (defaultValue: number, min = 1, max = 1_000_000_000) =>
  z.coerce
    .number(`must be an integer from ${min} to ${max}`)
    .int()
    .min(min)
    .max(max)
    .default(defaultValue);

const listSchema = z.string().transform((value) =>
  value
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean),
);
const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });

/** Reads the file at a path and converts it with `parse`, so that a bad key fails at start-up. */
const createFileSchema = <Content>(description: string, parse: (bytes: Buffer) => Content) =>
  z.string().transform((filePath, context) => {
    try {
      return parse(readFileSync(filePath));
    } catch {
      // The value is not repeated: it may be a key pasted in place of its path.
      context.addIssue(`must be the path of a readable ${description}`);
      return z.NEVER;
    }
  });

const parsePrivateKey = (key: Buffer | string) =>
  createPrivateKey(key).export({ type: 'pkcs8', format: 'pem' }).toString();

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform(parsePrivateKey),
});

const coreSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// URL'),
  DATABASE_POOL_SIZE: createIntegerSchema(10),
  STATEMENT_TIMEOUT_MS: createIntegerSchema(5_000),
  HOST: z.string().default('localhost'),
  PORT: createIntegerSchema(8787, 0, 65_535),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  TRUSTED_PROXIES: listSchema
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must list IP addresses or CIDR ranges',
        ),
      ),
    )
    .default([]),
  REQUESTS_PER_MINUTE: createIntegerSchema(300),
  COVERS_PER_MINUTE: createIntegerSchema(3_000),
  RECEIPTS_PER_MINUTE: createIntegerSchema(30),
  QUESTIONS_PER_HOUR: createIntegerSchema(30),
  DAILY_ANSWER_CAP: createIntegerSchema(2_000, 0),
  STORE_TIMEOUT_MS: createIntegerSchema(5_000),
  BUNDLE_ID: z.string().default('app.hushleaf'),
  COVER_SOURCE_URL: httpUrlSchema.optional(),
});

const aiSchema = z.object({
  AI_BASE_URL: httpUrlSchema,
  AI_MODEL: z.string(),
  AI_API_KEY: z.string().optional(),
  AI_TIMEOUT_MS: createIntegerSchema(MAX_ANSWER_TIMEOUT_MS, 1, MAX_ANSWER_TIMEOUT_MS),
  AI_MAX_OUTPUT_TOKENS: createIntegerSchema(1_000),
  AI_TOKEN_LIMIT_PARAMETER: z.enum(['max_tokens', 'max_completion_tokens']).default('max_tokens'),
});

const appStoreSchema = z.object({
  APP_STORE_APP_ID: z
    .string()
    .regex(/^\d+$/, "must be the app's numeric Apple ID")
    .transform(Number),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY_FILE: createFileSchema('private key (.p8)', parsePrivateKey),
  APP_STORE_ROOT_CERTIFICATE_FILES: listSchema.pipe(
    z
      .array(createFileSchema('X.509 certificate', (bytes) => new X509Certificate(bytes).raw))
      .min(1),
  ),
});

const googlePlaySchema = z.object({
  GOOGLE_PLAY_KEY_FILE: createFileSchema('service account key (.json)', (bytes) =>
    serviceAccountSchema.parse(JSON.parse(bytes.toString())),
  ),
});

/**
 * Validates `environment`, in which an empty variable counts as unset. A capability is null if none
 * of its variables is set. Throws one error that names every missing or invalid variable.
 */
export function parseConfiguration(environment: Record<string, string | undefined>) {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const problems = new Set<string>();

  function parseGroup<Schema extends z.ZodObject>(schema: Schema) {
    const result = schema.safeParse(variables);
    for (const { path, message } of result.error?.issues ?? []) {
      const name = String(path[0]);
      problems.add(`${name}: ${variables[name] ? message : 'is required'}`);
    }
    return result.data ?? null;
  }
  const parseOptionalGroup = <Schema extends z.ZodObject>(schema: Schema) =>
    Object.keys(schema.shape).some((name) => variables[name]) ? parseGroup(schema) : null;

  const core = parseGroup(coreSchema);
  const ai = parseOptionalGroup(aiSchema);
  const appStore = parseOptionalGroup(appStoreSchema);
  const googlePlay = parseOptionalGroup(googlePlaySchema);
  if (!core || problems.size) {
    throw new Error(['Invalid configuration (see .env.example):', ...problems].join('\n  '));
  }
  return { core, ai, appStore, googlePlay };
}

export type Configuration = ReturnType<typeof parseConfiguration>;
