import { pino, type DestinationStream, type Logger } from 'pino';

/** A log in which `{ error }` is written without its message, since a message can quote a user's text. */
export function createLog(destination?: DestinationStream): Logger {
  return pino({ base: null, serializers: { error: withoutMessage } }, destination);
}

function withoutMessage(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    status: 'status' in error ? error.status : undefined,
    at: framesOf(error),
    cause: withoutMessage(error.cause),
  };
}

/** A stack starts with the message, whose lines can look like frames. */
function framesOf({ stack = '', message }: Error): string[] {
  const messageLines = message.split('\n').length;
  return stack
    .split('\n')
    .slice(messageLines)
    .map((frame) => frame.trim());
}
