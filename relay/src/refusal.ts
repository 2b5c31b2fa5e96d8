import { REFUSALS, type RefusalCode } from '@folio/contract/relay/http';
import type { Context } from 'hono';
import * as v from 'valibot';

/** A no that the caller is told. Its message never holds anything that the caller sent. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly code: RefusalCode;

  constructor(code: RefusalCode, options: { message?: string; cause?: unknown } = {}) {
    super(options.message ?? REFUSALS[code].message, { cause: options.cause });
    this.code = code;
  }
}

export function badRequest(message: string): Refusal {
  return new Refusal('badRequest', { message });
}

/** A refusal names the field only, because valibot's own messages repeat the value. */
export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const parsed = v.safeParse(schema, input, { abortEarly: true });
  if (parsed.success) return parsed.output;
  throw badRequest(`Missing or not valid: ${v.getDotPath(parsed.issues[0]) ?? 'the body'}`);
}

export async function parseBody<Schema extends v.GenericSchema>(
  schema: Schema,
  context: Context,
): Promise<v.InferOutput<Schema>> {
  // The parser's own error quotes the body, so it goes no further.
  const body = await context.req.json<unknown>().catch(() => {
    throw badRequest('The body is not JSON');
  });
  return parseInput(schema, body);
}
