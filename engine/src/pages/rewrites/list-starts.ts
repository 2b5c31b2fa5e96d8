import { applySplices, child, descendants, parsePart } from '../../ooxml/xml';
import type { Rewrite } from './rewrite';

/** Word saves no start for a list that begins at 0 (ECMA-376 part 1, 17.9.25). The library would begin it at 1. */
export const withListStarts: Rewrite = async (office) => {
  const links = await office.relationships(await office.mainPart());
  const changes = new Map<string, string>();
  for (const { target } of links.filter(({ kind }) => kind === 'numbering')) {
    const source = await office.readText(target);
    const splices = descendants(parsePart(source), 'lvl').flatMap((level) => {
      const [at, prefix] = [level.children[0]?.start, level.name.replace('lvl', '')];
      if (at === undefined || child(level, 'start')) return [];
      return { start: at, end: at, text: `<${prefix}start ${prefix}val="0"/>` };
    });
    changes.set(target, applySplices(source, splices));
  }
  return office.zipWith(changes);
};
