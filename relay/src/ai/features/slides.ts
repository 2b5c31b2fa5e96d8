import type { AiParams } from '@folio/contract/relay/ai-requests';
import {
  aiResultSchemas,
  MAX_BULLETS,
  type AiResult,
  type OutlineSlide,
} from '@folio/contract/relay/ai-results';
import { unusableAnswer, type Ask } from '../model';
import { plainLabel } from './plain-text';

const MIN_BULLETS_TO_SPLIT = 4;

const INSTRUCTIONS = `You write a presentation about "topic", with exactly "pages" slides in all. Write in the topic's language, or, if it shows none, in the one whose BCP 47 tag is "language".

The layouts:
- title: the first slide, and only that. A title and a subtitle.
- section: opens a part, in decks of nine slides or more. A title and a short subtitle.
- bullets: a title and 3 to 5 bullets.
- twoColumn: a title and exactly two columns, each with a heading and 2 to 4 bullets. Use it where two things stand side by side.
- closing: the last slide, and only that. A title, and a subtitle or up to 3 bullets with the next steps.

Tell one story from start to end. A title states its slide's point, in at most 60 characters. A bullet is one concrete thought, in at most 110 characters. Invent no figures, quotations, sources or names, and leave no gaps to fill in.`;

export async function outlineSlides(
  ask: Ask,
  topic: string,
  params: AiParams<'slides'>,
): Promise<AiResult<'slides'>> {
  const answer = await ask({
    instructions: INSTRUCTIONS,
    material: { task: 'slides', ...params, topic },
    answerSchema: aiResultSchemas.slides,
  });
  const slides = answer.slides.map(mendSlide).filter(({ title }) => title !== '');
  return { slides: fitToPages(slides, params.pages) };
}

/** Gives a slide the layout that its content needs, so that nothing is there which the layout doesn't show. */
function mendSlide(slide: OutlineSlide): OutlineSlide {
  const bare = { title: plainLabel(slide.title), subtitle: '', bullets: [], columns: [] };
  const columns = slide.columns
    .map((column) => ({ heading: plainLabel(column.heading), bullets: plainBullets(column.bullets) }))
    .filter((column) => column.bullets.length > 0);
  if (columns.length === 2) return { ...bare, layout: 'twoColumn', columns };

  const subtitle = plainLabel(slide.subtitle);
  const bullets = plainBullets([...slide.bullets, ...columns.flatMap((column) => column.bullets)]);
  if (slide.layout === 'title') return { ...bare, layout: 'title', subtitle };
  if (slide.layout === 'closing') return { ...bare, layout: 'closing', subtitle, bullets };
  if (bullets.length === 0) return { ...bare, layout: 'section', subtitle };
  return { ...bare, layout: 'bullets', bullets };
}

function plainBullets(bullets: string[]): string[] {
  return bullets
    .map(plainLabel)
    .filter((bullet) => bullet !== '')
    .slice(0, MAX_BULLETS);
}

function fitToPages(slides: OutlineSlide[], pages: number): OutlineSlide[] {
  let fitted = slides;
  while (fitted.length > pages) fitted = withOneLess(fitted);
  while (fitted.length < pages) fitted = withOneMore(fitted);
  return fitted;
}

/** Section slides say least, so they go first. The last slide stays. */
function withOneLess(slides: OutlineSlide[]): OutlineSlide[] {
  const section = slides.slice(0, -1).findLastIndex(({ layout }) => layout === 'section');
  return slides.toSpliced(section > 0 ? section : slides.length - 2, 1);
}

/** Spreads the fullest slide over two. */
function withOneMore(slides: OutlineSlide[]): OutlineSlide[] {
  const [fullest] = slides
    .filter(({ layout, bullets }) => layout === 'bullets' && bullets.length >= MIN_BULLETS_TO_SPLIT)
    .sort((a, b) => b.bullets.length - a.bullets.length);
  if (!fullest) throw unusableAnswer('it has too few slides');

  const half = Math.ceil(fullest.bullets.length / 2);
  const halves = [fullest.bullets.slice(0, half), fullest.bullets.slice(half)];
  return slides.toSpliced(slides.indexOf(fullest), 1, ...halves.map((bullets) => ({ ...fullest, bullets })));
}
