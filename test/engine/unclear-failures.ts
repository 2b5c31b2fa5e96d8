import { toFailure } from '@folio/contract/errors';
import type { Mutations } from '../fixtures/mutations';

/** `MUTATIONS=100` tries a hundred times as many seeds. */
const THOROUGHNESS = Number(process.env.MUTATIONS ?? 1);

/** Those mutations for which `use` fails in a way that users have no words for. The original must not fail at all. */
export async function unclearFailures<Input>(
  { original, withSeed }: Mutations<Input>,
  use: (input: Input) => unknown,
  seeds = 30,
) {
  await use(original);
  const failures: string[] = [];
  for (let seed = 0; seed < seeds * THOROUGHNESS; seed++) {
    const { input, change } = withSeed(seed);
    try {
      await use(input);
    } catch (error) {
      if (toFailure(error).code === 'unexpected') failures.push(`Seed ${seed}, ${change}: ${error}`);
    }
  }
  return failures;
}
