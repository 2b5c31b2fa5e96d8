import type { Face } from '../../fonts/catalogue';
import type { Assets } from '../../page/context';
import type { Stream } from '../file/objects';
import { EmbeddedFont } from './embedded-font';
import type { Picture } from './pictures';
import { systemTextPicture } from './system-text';
import type { Typeface } from './typeface';

/** The fonts and pictures that the canvases of one document share. */
export class Embedder {
  private readonly fonts = new Map<Typeface, EmbeddedFont>();
  private readonly images = new WeakMap<Picture, Stream>();
  private readonly systemTexts = new Map<string, Picture>();
  private readonly newImages: Stream[] = [];

  constructor(readonly assets: Assets) {}

  font(typeface: Typeface): EmbeddedFont {
    const font = this.fonts.get(typeface) ?? new EmbeddedFont(typeface);
    this.fonts.set(typeface, font);
    return font;
  }

  image(picture: Picture): Stream {
    const known = this.images.get(picture);
    if (known) return known;
    const image = picture.createImage();
    const mask = image.stream('SMask');
    this.images.set(picture, image);
    this.newImages.push(image, ...(mask ? [mask] : []));
    return image;
  }

  systemText(text: string, face: Face, color: string): Picture {
    const key = JSON.stringify([text, face.bold, face.italic, color]);
    const picture = this.systemTexts.get(key) ?? systemTextPicture(text, face, color);
    this.systemTexts.set(key, picture);
    return picture;
  }

  /** The images that were added since the last call. */
  takeNewImages(): Stream[] {
    return this.newImages.splice(0);
  }

  finish(): void {
    for (const font of this.fonts.values()) font.finish();
  }
}

/** Lets `work` draw into one document, and then embeds the glyphs that it used. Save the document afterwards. */
export async function withEmbedder<T>(assets: Assets, work: (embedder: Embedder) => Promise<T>): Promise<T> {
  const embedder = new Embedder(assets);
  const result = await work(embedder);
  embedder.finish();
  return result;
}
