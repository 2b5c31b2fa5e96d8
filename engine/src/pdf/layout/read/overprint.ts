import type { Word } from '../model';

/** Some programs make text bold by drawing it again, at most this far off. */
const REACH_EMS = 0.06;

interface Glyph {
  text: string;
  left: number;
  baseline: number;
}

/** Remembers a page's glyphs, so that a "3" that is drawn twice in one place is not read as "33". */
export class DrawnGlyphs {
  private readonly rows = new Map<number, { furthest: number; glyphs: (Glyph & { word: Word })[] }>();

  add({ text, left, baseline }: Glyph, word: Word): void {
    const row = this.rows.get(Math.round(baseline)) ?? { furthest: left, glyphs: [] };
    row.furthest = Math.max(row.furthest, left);
    row.glyphs.push({ text, left, baseline, word });
    this.rows.set(Math.round(baseline), row);
  }

  /** The word that already has this glyph in this place. */
  wordUnder({ text, left, baseline }: Glyph, size: number): Word | undefined {
    const reach = REACH_EMS * size;
    for (const step of [0, -1, 1]) {
      const row = this.rows.get(Math.round(baseline) + step);
      if (!row || left > row.furthest + reach) continue;
      const same = row.glyphs.find(
        (glyph) => glyph.text === text && Math.hypot(glyph.left - left, glyph.baseline - baseline) < reach,
      );
      if (same) return same.word;
    }
    return undefined;
  }
}
