import { OBJECT, type Span } from '@folio/contract/engine/paragraphs';

/** Text that can be cut anywhere, because each character knows the span whose look it has. */
export interface StyledText {
  text: string;
  origins: Span[];
}

export function styled(text: string, origin: Span): StyledText {
  return { text, origins: Array<Span>(text.length).fill(origin) };
}

export function joined(parts: StyledText[]): StyledText {
  return { text: parts.map(({ text }) => text).join(''), origins: parts.flatMap(({ origins }) => origins) };
}

export function sliced({ text, origins }: StyledText, start: number, end?: number): StyledText {
  return { text: text.slice(start, end), origins: origins.slice(start, end) };
}

export function styledTextOf(spans: Span[]): StyledText {
  return joined(spans.map((span) => styled(span.locked ? characterFor(span) : span.text, span)));
}

/** A page break parts the text around it, as a tab does. */
function characterFor(locked: Span): string {
  return /^[\t\n]$/.test(locked.text) ? '\t' : OBJECT;
}

export function spansOf({ text, origins }: StyledText): Span[] {
  const spans: Span[] = [];
  for (const [index, origin] of origins.entries()) {
    const last = spans.at(-1);
    if (origin.locked) spans.push(origin);
    else if (last?.style === origin.style && !last.locked) last.text += text.charAt(index);
    else spans.push({ text: text.charAt(index), style: origin.style });
  }
  return spans;
}
