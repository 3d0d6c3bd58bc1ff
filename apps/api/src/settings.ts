import { array, boolean, number, object, string, type InferType, type Schema, type StringSchema } from 'yup';

const MAX_PORT = 65_535;

// Messages never quote a value, which may hold a password.
const required = string().trim().required('${path} is not set');

function urlOf(...schemes: string[]): StringSchema<string> {
  const starts = schemes.map((scheme) => `${scheme}://`);
  return required.test('url', `\${path} must be a URL that starts with ${starts.join(' or ')}`, (url) => {
    // The address of a PostgreSQL socket has a user and no host.
    const isWellFormed = URL.canParse(url.replace('@/', '@socket/'));
    return !url || (isWellFormed && starts.some((start) => url.startsWith(start)));
  });
}

const wholeNumber = number().typeError('${path} must be a number').integer().min(0);

export const databaseSettings = object({ DATABASE_URL: urlOf('postgres', 'postgresql') });

export const serverSettings = databaseSettings.shape({
  SMTP_URL: urlOf('smtp', 'smtps'),
  MAIL_FROM: required,
  ENVIRONMENT_URL: urlOf('http', 'https'),
  PORT: wholeNumber.max(MAX_PORT).default(3000),
  HOST: string().default('127.0.0.1'),
  PROXY_HOPS: wholeNumber.default(0),
  WEB_ORIGINS: array(urlOf('http', 'https'))
    .transform((_, listed: string) => listed.match(/[^\s,]+/g) ?? [])
    .default([]),
  RUN_JOBS: boolean().typeError('${path} must be true or false').default(true),
  LOG_LEVEL: string().oneOf(['info', 'warn', 'error', 'silent']).default('info'),
});

/** Throws one error that names every setting at fault. An empty variable counts as unset. */
export function readSettings<Shape extends Schema>(schema: Shape, env: NodeJS.ProcessEnv): InferType<Shape> {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()));
  try {
    return schema.validateSync(given, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    throw new Error((error as { errors: string[] }).errors.join('; '));
  }
}
