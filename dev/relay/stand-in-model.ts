import type { Comparison, Graph, ModelFinding, OutlineSlide } from '@folio/contract/relay/ai-results';
import type { Material, Model, NumberedParagraph } from '../../relay/src/ai/model';

const LABEL_CHARS = 60;
const MAX_PHRASES = 40;

const PLAINER_WORDS: [RegExp, string][] = [
  [/\bin order to\b/g, 'to'],
  [/\bdue to the fact that\b/g, 'because'],
  [/\butili[sz]e/g, 'use'],
  [/\bteh\b/g, 'the'],
  [/\b(very|really|basically|sehr|eigentlich) /g, ''],
  [/\b([a-z]+) \1\b/gi, '$1'],
  [/ {2,}/g, ' '],
];
const UNSOURCED_CLAIM = /studies show|research shows|experts agree|studien zeigen|experten sagen/i;
const CONDITION = /^(if|when|wenn|falls)\b/i;

/** Answers from its input by a few fixed rules, so that every AI feature can be tried without a key. */
export const standInModel: Model = {
  answer: ({ material }) => Promise.resolve(JSON.stringify(standInAnswer(material))),
};

export function standInAnswer(material: Material): object {
  switch (material.task) {
    case 'translate':
      return {
        paragraphs: material.paragraphs.map(({ id, text }) => ({
          id,
          text: `[${material.targetLang}] ${text}`,
        })),
        glossary: material.terms.map((term) => ({ term, translation: term })),
      };
    case 'polish':
      return { paragraphs: material.paragraphs.map(({ id, text }) => ({ id, text: polished(text) })) };
    case 'check':
      return { findings: material.paragraphs.flatMap(unsourcedClaims) };
    case 'slides':
      return { slides: Array.from({ length: material.pages }, (_, index) => slide(material, index)) };
    case 'flow':
      return flowChart(phrasesIn(material.text));
    case 'mindmap':
      return mindMap(phrasesIn(material.text));
    case 'comparison':
      return comparison(phrasesIn(material.text));
  }
}

function polished(text: string): string {
  const plainer = PLAINER_WORDS.reduce((result, [wordy, plain]) => result.replace(wordy, plain), text);
  return plainer.charAt(0).toUpperCase() + plainer.slice(1);
}

function unsourcedClaims({ id, text }: NumberedParagraph): ModelFinding[] {
  const quote = UNSOURCED_CLAIM.exec(text)?.[0];
  return quote ? [{ type: 'source', paragraph: id, quote, message: 'This claim names no source.' }] : [];
}

function slide({ topic, pages }: { topic: string; pages: number }, index: number): Partial<OutlineSlide> {
  const subject = topic.trim().slice(0, LABEL_CHARS);
  const title = `${subject}: part ${index}`;
  const bullets = [`What ${subject} means for us`, 'Where we stand today', 'What we do next'];
  if (index === 0) return { layout: 'title', title: subject, subtitle: 'Outlined by the stand-in model' };
  if (index === pages - 1) return { layout: 'closing', title: 'Thank you', subtitle: subject };
  if (index % 4 === 3) return { layout: 'section', title };
  if (index % 4 === 2) {
    return {
      layout: 'twoColumn',
      title,
      columns: ['Today', 'Tomorrow'].map((heading) => ({ heading, bullets })),
    };
  }
  return { layout: 'bullets', title, bullets };
}

/** At least two, as a diagram needs. */
function phrasesIn(text: string): string[] {
  const phrases = text
    .split(/[.,;:!?](?:\s|$)|\n/)
    .map((phrase) => phrase.trim().slice(0, LABEL_CHARS))
    .filter((phrase) => phrase !== '');
  return phrases.length >= 2 ? phrases.slice(0, MAX_PHRASES) : ['Start', ...phrases, 'End'];
}

function flowChart(phrases: string[]): Graph {
  const last = phrases.length - 1;
  const graph: Graph = { nodes: [], edges: [] };
  for (const [index, label] of phrases.entries()) {
    const isDecision = CONDITION.test(label) && index + 2 <= last;
    const id = `n${index}`;
    const plainShape = index === 0 || index === last ? 'terminal' : 'step';
    graph.nodes.push({ id, label, shape: isDecision ? 'decision' : plainShape });
    if (index < last) graph.edges.push({ from: id, to: `n${index + 1}`, label: isDecision ? 'Yes' : '' });
    if (isDecision) graph.edges.push({ from: id, to: `n${index + 2}`, label: 'No' });
  }
  return graph;
}

function mindMap(phrases: string[]): Graph {
  const nodes = phrases.map((label, index) => ({ id: `n${index}`, label, shape: 'step' as const }));
  const edges = nodes
    .slice(1)
    .map(({ id }, index) => ({ from: `n${Math.floor(index / 4)}`, to: id, label: '' }));
  return { nodes, edges };
}

function comparison(phrases: string[]): Comparison {
  const half = Math.ceil(phrases.length / 2);
  const rows = phrases.slice(0, half).map((phrase, index) => ({
    criterion: `Point ${index + 1}`,
    cells: [phrase, phrases[half + index] ?? '–'],
  }));
  return { options: ['A', 'B'], rows };
}
