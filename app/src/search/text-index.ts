import { foldForSearch } from '@folio/contract/text/find';
import type { SqlDatabase } from '../services/sql';
import type { IndexedPassage } from './passages';
import { trigramQuery } from './query';

/**
 * `trigrams` tells quickly which Documents may hold a word, also inside a compound, and their passages then
 * tell for sure. The two settings for secure deletion have SQLite overwrite whatever is deleted.
 */
const SCHEMA = `
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  CREATE TABLE IF NOT EXISTS documents (number INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, tries_left INTEGER NOT NULL);
  CREATE TABLE IF NOT EXISTS passages (document INTEGER NOT NULL, page INTEGER, paragraph INTEGER, folded TEXT, text TEXT);
  CREATE INDEX IF NOT EXISTS passages_by_document ON passages (document);
  CREATE VIRTUAL TABLE IF NOT EXISTS trigrams USING fts5 (
    folded, content = '', detail = none, columnsize = 0, tokenize = 'trigram case_sensitive 1'
  );
  INSERT INTO trigrams (trigrams, rank) VALUES ('secure-delete', 1);
`;

const NUMBER_OF_ID = '(SELECT number FROM documents WHERE id = ?)';
const WHOLE_TEXT = `document, group_concat(folded, '   ') FROM passages WHERE document = ${NUMBER_OF_ID} GROUP BY document`;

/** Reading a Document can be cut short by the app's end, or can be what kills the WebView. */
const TRIES = 3;

/** The text of Documents, in SQLite. Calls that write must not overlap. */
export class TextIndex {
  private constructor(private readonly database: SqlDatabase) {}

  static async open(database: SqlDatabase): Promise<TextIndex> {
    await database.execute(SCHEMA);
    return new TextIndex(database);
  }

  /** The Documents that it has heard of. One has no tries left once it is read, or given up on. */
  entries(): Promise<{ id: string; triesLeft: number }[]> {
    return this.database.query('SELECT id, tries_left AS triesLeft FROM documents');
  }

  async noteTry(id: string): Promise<void> {
    await this.database.query(
      'INSERT INTO documents (id, tries_left) VALUES (?, ?) ON CONFLICT DO UPDATE SET tries_left = tries_left - 1',
      [id, TRIES - 1],
    );
  }

  add(id: string, passages: IndexedPassage[]): Promise<void> {
    const { query } = this.database;
    return this.inTransaction(async () => {
      await this.deleteRowsOf(id);
      await query('INSERT INTO documents (id, tries_left) VALUES (?, 0)', [id]);
      for (const { page, paragraph, text } of passages) {
        await query(`INSERT INTO passages VALUES (${NUMBER_OF_ID}, ?, ?, ?, ?)`, [
          id,
          page,
          paragraph,
          foldForSearch(text),
          text,
        ]);
      }
      await query(`INSERT INTO trigrams (rowid, folded) SELECT ${WHOLE_TEXT}`, [id]);
    });
  }

  remove(ids: string[]): Promise<void> {
    return this.inTransaction(async () => {
      for (const id of ids) await this.deleteRowsOf(id);
    });
  }

  /** The ids of the Documents that hold all of these folded words. */
  async idsWith(words: string[]): Promise<string[]> {
    const trigrams = trigramQuery(words);
    const conditions = [
      ...(trigrams
        ? [{ sql: 'number IN (SELECT rowid FROM trigrams WHERE trigrams MATCH ?)', value: trigrams }]
        : []),
      ...words.map((value) => ({
        sql: 'EXISTS (SELECT 1 FROM passages WHERE document = number AND instr(folded, ?))',
        value,
      })),
    ];
    const rows = await this.database.query<{ id: string }>(
      `SELECT id FROM documents WHERE ${conditions.map(({ sql }) => sql).join(' AND ')}`,
      conditions.map(({ value }) => value),
    );
    return rows.map(({ id }) => id);
  }

  async firstPassageWith(id: string, folded: string): Promise<IndexedPassage | undefined> {
    const [passage] = await this.database.query<IndexedPassage>(
      `SELECT page, paragraph, text FROM passages WHERE document = ${NUMBER_OF_ID} AND instr(folded, ?) ORDER BY rowid LIMIT 1`,
      [id, folded],
    );
    return passage;
  }

  private async deleteRowsOf(id: string): Promise<void> {
    const { query } = this.database;
    // An FTS5 table without content must be told the very text that it is to forget.
    await query(`INSERT INTO trigrams (trigrams, rowid, folded) SELECT 'delete', ${WHOLE_TEXT}`, [id]);
    await query(`DELETE FROM passages WHERE document = ${NUMBER_OF_ID}`, [id]);
    await query('DELETE FROM documents WHERE id = ?', [id]);
  }

  private async inTransaction(work: () => Promise<void>): Promise<void> {
    await this.database.execute('BEGIN');
    try {
      await work();
      await this.database.execute('COMMIT');
    } catch (error) {
      // After some errors, such as a full disk, SQLite has rolled back already and refuses to again.
      await Promise.allSettled([this.database.execute('ROLLBACK')]);
      throw error;
    }
  }
}
