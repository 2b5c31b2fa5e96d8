import { attribute, child, childElements, descendant, type XmlElement } from '../../ooxml/xml';
import type { Attributes } from '../format';

const SCHEME_NAMES: Record<string, string> = {
  text1: 'dk1',
  dark1: 'dk1',
  text2: 'dk2',
  dark2: 'dk2',
  background1: 'lt1',
  light1: 'lt1',
  background2: 'lt2',
  light2: 'lt2',
  hyperlink: 'hlink',
  followedHyperlink: 'folHlink',
};

function hexColor(value: string | undefined): string | undefined {
  return value !== undefined && /^[\da-f]{6}$/i.test(value) ? `#${value.toUpperCase()}` : undefined;
}

/** A document's theme, through which its text names fonts and colours. */
export class Theme {
  private readonly colors: XmlElement | undefined;
  private readonly fonts: XmlElement | undefined;

  constructor(root: XmlElement | undefined) {
    this.colors = descendant(root, 'clrScheme');
    this.fonts = descendant(root, 'fontScheme');
  }

  /** The font for Latin text that a `w:rFonts` names. */
  font({ asciiTheme, ascii, hAnsi }: Attributes = {}): string | undefined {
    const themed =
      asciiTheme && child(this.fonts, asciiTheme.startsWith('major') ? 'majorFont' : 'minorFont');
    return (themed && attribute(child(themed, 'latin'), 'typeface')) || ascii || hAnsi;
  }

  /** Like "#C00000", or nothing for the automatic colour. */
  textColor({ val, themeColor, themeTint, themeShade }: Attributes = {}): string | undefined {
    const [value] = childElements(
      themeColor ? child(this.colors, SCHEME_NAMES[themeColor] ?? themeColor) : undefined,
    );
    const themed = hexColor(attribute(value, 'lastClr') ?? attribute(value, 'val'));
    // Word saves the result of a tint or a shade beside it.
    return (themeTint ?? themeShade) ? (hexColor(val) ?? themed) : (themed ?? hexColor(val));
  }

  /** The colour of a `w:shd`. A pattern of dots shows as the mix of its two colours. */
  shading({
    val = '',
    color,
    fill,
    themeFill,
    themeFillTint,
    themeFillShade,
  }: Attributes): string | undefined {
    const ground = this.textColor({
      val: fill,
      themeColor: themeFill,
      themeTint: themeFillTint,
      themeShade: themeFillShade,
    });
    const percent = val === 'solid' ? 100 : Number(/^pct(\d+)$/.exec(val)?.[1] ?? 0);
    if (percent === 0) return ground;
    const dots = channelsOf(hexColor(color) ?? '#000000');
    const mixed = channelsOf(ground ?? '#FFFFFF').map(
      (under, index) => under + (((dots[index] ?? 0) - under) * percent) / 100,
    );
    return `#${mixed.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;
  }
}

function channelsOf(color: string): number[] {
  return [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));
}

/** From 0 for black to 1 for white. */
export function brightnessOf(color: string): number {
  const [red = 0, green = 0, blue = 0] = channelsOf(color);
  return (0.299 * red + 0.587 * green + 0.114 * blue) / 255;
}
