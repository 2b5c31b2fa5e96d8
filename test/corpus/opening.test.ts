import { readFileSync } from 'node:fs';
import { corpus, engine } from './corpus';

test.each(['pdf', 'docx', 'xlsx', 'pptx'] as const)(
  'at least 98%% of the %s files show their first page',
  async (folder) => {
    const files = corpus(folder);
    const failures: string[] = [];

    for (const { name, path, password } of files) {
      const reply = await engine({ do: 'render', files: [path], password, page: 1 });
      if (!reply.ok || readFileSync(reply.files[0]).toString('latin1', 1, 4) !== 'PNG')
        failures.push(`${name}: ${reply.cause}`);
    }

    console.log(`${folder}: ${files.length - failures.length} of ${files.length} open`, failures);
    expect(failures.length / files.length).toBeLessThanOrEqual(0.02);
  },
);
