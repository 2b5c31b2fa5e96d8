import { textOf, type Paragraph } from '@folio/contract/engine/paragraphs';
import { MAX_TABLES_CHARS } from '@folio/contract/relay/ai-requests';
import type { AiResult } from '@folio/contract/relay/ai-results';
import { tablesIn } from '@folio/contract/text/tables';
import { planAiJob, type AiJob } from '../../ai/ai-job';
import type { CheckFinding } from './findings';

const NOT_SENT: Paragraph['role'][] = ['header', 'footer', 'contents'];
const TABLE_NAME = /^(?:Table|Tabelle|Tab\.)\s*\d+/i;

/** A cell with this much text is prose that happens to be laid out in a table. */
const PROSE_CHARS = 120;

interface ModelCheck {
  job: AiJob<'check'>;
  /** All that leaves the phone: the text, and its tables. */
  sent: string[];
  findingsIn: (results: AiResult<'check'>[]) => CheckFinding[];
}

function describeTables(paragraphs: Paragraph[]): { text: string; name?: string; start: number }[] {
  return tablesIn(paragraphs).map(({ rows, start }) => {
    const neighbours = [paragraphs[start - 1], paragraphs.find(({ cell }, index) => index > start && !cell)];
    const caption =
      neighbours
        .map((paragraph) => (paragraph ? textOf(paragraph) : ''))
        .find((text) => TABLE_NAME.test(text)) ?? '';
    const text = [caption, ...rows.map((row) => row.join(' | '))]
      .join('\n')
      .trim()
      .slice(0, MAX_TABLES_CHARS);
    return { text, start, name: TABLE_NAME.exec(caption)?.[0] };
  });
}

/** Each chunk goes with the tables that it names, and then the nearest ones, as far as they fit. */
export function planModelCheck(paragraphs: Paragraph[], language: string): ModelCheck {
  const tables = describeTables(paragraphs).filter(({ text }) => /\d/.test(text));
  const texts = paragraphs.map((paragraph) => {
    const text = textOf(paragraph);
    return NOT_SENT.includes(paragraph.role) || (paragraph.cell && text.length < PROSE_CHARS) ? '' : text;
  });

  const sentTables = new Set<string>();
  const job = planAiJob('check', texts, (chunk) => {
    const middle = chunk.lines[Math.floor(chunk.lines.length / 2)]?.paragraph ?? 0;
    const distance = ({ name, start }: (typeof tables)[number]): number =>
      name && chunk.text.includes(name) ? -1 : Math.abs(start - middle);
    let chars = 0;
    const beside = [...tables]
      .sort((a, b) => distance(a) - distance(b))
      .map(({ text }) => text)
      .filter((text) => (chars += text.length) <= MAX_TABLES_CHARS);
    for (const table of beside) sentTables.add(table);
    return { language, tables: beside };
  });

  return {
    job,
    sent: [...texts.filter((text) => text.trim() !== ''), ...sentTables],
    findingsIn: (results) =>
      results.flatMap(({ findings }, chunk) =>
        findings.flatMap(({ paragraph: line, ...finding }) => {
          const paragraph = paragraphs[job.chunks[chunk]?.lines[line]?.paragraph ?? -1];
          return paragraph && textOf(paragraph).includes(finding.quote)
            ? [{ ...finding, location: paragraph.location }]
            : [];
        }),
      ),
  };
}
