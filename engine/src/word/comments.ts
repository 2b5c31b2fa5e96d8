import { attribute } from '../ooxml/xml';
import { readPart, relatedParts, rootOf, startTagOf, type WordDocument } from './document';
import { parseStartTag } from './excerpt';
import { textOfInlines } from './model';
import { outline, stretchesOf } from './outline';
import { readStretch } from './read-blocks';
import { paragraphsIn } from './walk';

export interface WordComment {
  author: string;
  text: string;
}

/** By the id that a comment's mark in the text has. */
export type Comments = ReadonlyMap<string | undefined, WordComment>;

export async function readComments({ office, body }: WordDocument): Promise<Comments> {
  const [name] = relatedParts(office, body.part, 'comments');
  if (name === undefined) return new Map();
  const part = await readPart(office, name);
  return new Map(
    outline(part.source, rootOf(part)).map((element) => {
      const tag = parseStartTag(startTagOf(part, element));
      const blocks = stretchesOf(part.source, element).flatMap((stretch) => readStretch(part, stretch));
      const lines = Array.from(paragraphsIn(part, blocks), ({ paragraph }) =>
        textOfInlines(paragraph.inlines),
      );
      return [
        attribute(tag, 'id'),
        { author: attribute(tag, 'author') ?? '', text: lines.join('\n').trim() },
      ];
    }),
  );
}
