import { remembering } from '../../remembering';
import { readRelated, type WordDocument } from '../document';
import { cascade, parseFormat, type Format } from '../format';
import { markProperties } from '../properties';
import { cssText, flowCss, paragraphCss, runCss, textCss } from './css';
import { Theme } from './theme';

/** What Word assumes where a file says nothing. */
const WORD_DEFAULTS: Format = { rFonts: { ascii: 'Times New Roman' }, sz: { val: '20' } };

/** How a document's paragraphs and runs look, given their own properties. */
export class Looks {
  readonly defaultText: Format;
  readonly defaultParagraph: Format;

  static async of(word: WordDocument): Promise<Looks> {
    return new Looks(word, new Theme(await readRelated(word.office, word.body.part, 'theme')));
  }

  private constructor(
    readonly word: WordDocument,
    readonly theme: Theme,
  ) {
    this.defaultText = cascade(WORD_DEFAULTS, word.styles.defaults('rPr'));
    this.defaultParagraph = word.styles.defaults('pPr');
  }

  /** With its style and its list, and without the document's defaults. */
  paragraphFormat(properties: string): Format {
    const { styles, numbering } = this.word;
    const own = parseFormat(properties);
    const ofStyle = styles.format(styles.ofParagraph(properties)?.id, 'pPr');
    const ofList = numbering.placeOf(properties)?.level.paragraph ?? {};
    return own['numPr.numId'] ? cascade(ofStyle, ofList, own) : cascade(ofList, ofStyle, own);
  }

  /** What a paragraph's style gives its text. */
  textFormat(paragraphProperties: string): Format {
    const { styles } = this.word;
    return styles.format(styles.ofParagraph(paragraphProperties)?.id, 'rPr');
  }

  /** With its character style. */
  runFormat(properties: string): Format {
    const own = parseFormat(properties);
    return cascade(this.word.styles.format(own.rStyle?.val, 'rPr'), own);
  }

  documentCss(): string {
    return cssText({ ...textCss(this.theme, this.defaultText), ...flowCss(this.defaultParagraph) });
  }

  readonly paragraphCss = remembering((properties) => {
    const place = this.word.numbering.placeOf(properties);
    const label =
      place && textCss(this.theme, cascade(this.runFormat(markProperties(properties)), place.level.run));
    return cssText({
      ...textCss(this.theme, this.textFormat(properties)),
      ...paragraphCss(this.theme, this.paragraphFormat(properties)),
      '--label-weight': label?.['font-weight'],
      '--label-size': label?.['--size'],
      '--label-ink': label?.['--ink'],
      '--label-font': label?.['font-family'],
    });
  });

  readonly runCss = remembering((properties) => cssText(runCss(this.theme, this.runFormat(properties))));
}
