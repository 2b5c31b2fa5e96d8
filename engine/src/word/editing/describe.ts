import {
  TEXT_SWITCHES,
  type LockedKind,
  type WordChoices,
  type WordSelection,
} from '@folio/contract/engine/word-editor';
import { redoDepth, undoDepth } from 'prosemirror-history';
import { NodeSelection, type Selection } from 'prosemirror-state';
import { isOn, parseFormat, pointsOf } from '../format';
import { HALF_POINTS, highlightColor } from '../look/css';
import { textWidthOf } from '../page-setup';
import { readPicture } from '../picture';
import type { Style } from '../styles';
import type { WordEditor } from './editor';
import { paragraphFormatAt, propertiesAt, selectedTextFormat } from './formats';
import { canBreakPage, selectedPicture } from './insert';
import { selectedLink } from './links';
import { listKindOf } from './lists';
import { alignmentOf, SINGLE_LINE_POINTS } from './paragraph-format';
import { around, itemOf, runOf, types } from './schema';
import { isSwitchedOn } from './text-format';

const COMMON_FONTS = [
  'Aptos',
  'Arial',
  'Calibri',
  'Cambria',
  'Courier New',
  'Georgia',
  'Times New Roman',
  'Verdana',
];

function selectedItem(selection: Selection): LockedKind | undefined {
  if (!(selection instanceof NodeSelection) || !selection.node.isAtom) return undefined;
  if (selection.node.type === types.item) return itemOf(selection.node).kind;
  return selection.node.type === types.sectionBreak ? 'sectionBreak' : 'object';
}

export function describeSelection(editor: WordEditor): WordSelection {
  const { looks, word, state } = editor;
  const { selection } = state;
  const text = selectedTextFormat(looks, state);
  const paragraph = paragraphFormatAt(looks, selection.$from);
  const properties = propertiesAt(selection.$from);
  const { line, before, after } = paragraph.spacing ?? {};
  const picture = selectedPicture(selection);
  return {
    switchedOn: TEXT_SWITCHES.filter((which) => isSwitchedOn(text, which)),
    font: looks.theme.font(text.rFonts) ?? '',
    points: pointsOf(text.sz?.val, HALF_POINTS) ?? 10,
    color: looks.theme.textColor(text.color) ?? null,
    highlight: highlightColor(text.highlight) ?? null,
    styleId: word.styles.ofParagraph(properties)?.id,
    alignment: alignmentOf(paragraph),
    spacing: {
      line: (pointsOf(line) ?? SINGLE_LINE_POINTS) / SINGLE_LINE_POINTS,
      before: pointsOf(before) ?? 0,
      after: pointsOf(after) ?? 0,
    },
    list: listKindOf(word.numbering.placeOf(properties)),
    link: selectedLink(selection)?.target,
    isInTable: around(selection.$from, 'table') !== undefined,
    canBreakPage: canBreakPage(selection, editor),
    item: selectedItem(selection),
    picturePercent: picture && Math.round((100 * readPicture(itemOf(picture).xml).width) / textWidthOf(word)),
    canUndo: undoDepth(state) > 0,
    canRedo: redoDepth(state) > 0,
  };
}

export function describeChoices(editor: WordEditor): WordChoices {
  const { word, looks, state } = editor;
  const isFeatured = ({ settings, isDefault }: Style): boolean => isDefault || isOn(settings.qFormat);
  const styles = word.styles.all
    .filter(
      (style) =>
        style.type === 'paragraph' &&
        !isOn(style.settings.hidden) &&
        (isFeatured(style) || !isOn(style.settings.semiHidden)),
    )
    .sort((a, b) => Number(isFeatured(b)) - Number(isFeatured(a)));

  const formats = [looks.defaultText, ...styles.map(({ id }) => word.styles.format(id, 'rPr'))];
  state.doc.descendants(({ marks }) => void formats.push(parseFormat(runOf(marks).properties)));
  const fonts = new Set([
    ...formats.flatMap(({ rFonts }) => looks.theme.font(rFonts) ?? []),
    ...COMMON_FONTS,
  ]);
  const kinds = state.doc.children.map((node) => editor.storyOf(node).kind).filter((kind) => kind !== 'body');
  return {
    styles: styles.map(({ id, name }) => ({ id, name })),
    fonts: [...fonts].sort(),
    sideTexts: [...new Set(kinds)],
  };
}
