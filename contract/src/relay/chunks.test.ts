import fc from 'fast-check';
import { MAX_CHUNK_CHARS } from './ai-requests';
import { joinChunks, paragraphsIn, splitIntoChunks } from './chunks';
import { sizeOf, unitsOf } from './cost';

const textsOf = (paragraphs) => splitIntoChunks(paragraphs).map((chunk) => chunk.text);

describe('splitting into chunks', () => {
  test('short paragraphs share a chunk, and blank ones stay behind', () => {
    expect(textsOf(['One', ' ', 'Two'])).toEqual(['One\nTwo']);
  });

  test('a chunk ends where a paragraph ends', () => {
    const paragraphs = ['a'.repeat(2500), 'b'.repeat(2500)];

    expect(textsOf(paragraphs)).toEqual(paragraphs);
  });

  test('a paragraph that is too long is cut after a sentence, and not after an abbreviation', () => {
    const [first] = textsOf(['The fee under no. 4 is approx. ten euros. '.repeat(120)]);

    expect(first).toMatch(/ten euros\. $/);
  });

  test('a cut never falls inside a tag', () => {
    const [first] = textsOf(['word<span class="a">word</span>'.repeat(200)]);

    expect(first).not.toMatch(/<[^>]*$/);
  });

  test('a cut never falls inside a character', () => {
    const [first] = textsOf([`x${'😀'.repeat(2500)}`]);

    expect(first.endsWith('😀')).toBe(true);
  });

  test('a line break inside a paragraph does not make it two', () => {
    const [text] = textsOf(['Main Street 1\nBerlin']);

    expect(paragraphsIn(text)).toEqual(['Main Street 1\nBerlin']);
  });

  test('any paragraphs fit the limit and come back whole', () => {
    const words = fc.array(fc.constantFrom('Word', ' ', '. ', '\n', '😀', '。', '<b>'), { maxLength: 8 });
    const paragraph = fc.tuple(words, fc.nat(900)).map(([parts, n]) => `x${parts.join('')}y`.repeat(n + 1));

    fc.assert(
      fc.property(fc.array(paragraph, { maxLength: 5 }), (paragraphs) => {
        const chunks = splitIntoChunks(paragraphs);
        const echoed = chunks.map((chunk) => ({ paragraphs: paragraphsIn(chunk.text) }));

        expect(chunks.filter((chunk) => chunk.text.length > MAX_CHUNK_CHARS)).toEqual([]);
        expect([...joinChunks(chunks, echoed).values()]).toEqual(paragraphs);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('the cost of a job', () => {
  test('pages of translation are rounded up once, for the whole job', () => {
    const chunks = [sizeOf('a'.repeat(1801), false), sizeOf('b'.repeat(1799), false)];

    expect(unitsOf('translate', chunks)).toBe(2);
  });

  test('tags are free, and an entity is one character', () => {
    expect(sizeOf('<b>A</b>&amp;B<x1/>', true).characters).toBe(3);
  });

  test('polish counts the paragraphs that hold text', () => {
    expect(unitsOf('polish', [sizeOf('One\r\n\r\nTwo\n', false)])).toBe(2);
  });
});
