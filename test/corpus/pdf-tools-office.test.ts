import path from 'node:path';
import { tempFolder } from '../temp-folder';
import { corpus, engine } from './corpus';
import { run } from './readers';

const PASSWORD = 'Grüße 1€';

test('LibreOffice opens protected Word, Excel and PowerPoint files with their password, and with no other', async () => {
  const originals = (['docx', 'xlsx', 'pptx'] as const).flatMap((format) =>
    corpus(format)
      .filter(({ password }) => !password)
      .slice(0, 2),
  );
  const copies = [];
  for (const original of originals) {
    copies.push(...(await engine({ do: 'protect', files: [original.path], newPassword: PASSWORD })).files);
  }

  const attempts = copies.flatMap((copy) => [PASSWORD, 'another', ''].map((password) => [copy, password]));
  // Only the system's own Python has LibreOffice's module.
  const { stdout, stderr } = run(
    '/usr/bin/python3',
    path.join(__dirname, 'open-protected.py'),
    tempFolder(),
    JSON.stringify(attempts),
  );

  expect(stdout || stderr).toBe(copies.map(() => 'opens\nrefused\nrefused\n').join(''));
});
