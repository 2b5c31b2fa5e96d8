import type { OutlineSlide } from '@folio/contract/relay/ai-results';
import { SLIDE, SLIDE_THEMES, type ThemeName } from '@folio/contract/slides/themes';
import { PackageEdits } from '../../ooxml/package-edits';
import type { NewPicture } from '../../ooxml/prepare-picture';
import type { Assets, Bytes } from '../../page/context';
import { fittingSize } from './fit';
import { layoutsOf, type Layout, type LayoutName } from './layouts';
import { footerShapes, layoutXml, logoFrame, MASTER_ID, masterXml, type Design } from './master';
import { emu, logoShape, paragraphXml, partXml, placeholderShape, shapeTree, type Shape } from './shapes';
import { themeXml } from './theme-part';

const PRESENTATION = 'ppt/presentation.xml';
const MASTER = 'ppt/slideMasters/slideMaster1.xml';
const THEME = 'ppt/theme/theme1.xml';
const FIRST_SLIDE_ID = 256;

const typeOf = (name: string): string => `application/vnd.openxmlformats-officedocument.${name}+xml`;
const layoutPart = (name: string): string => `ppt/slideLayouts/${name}.xml`;

interface Deck {
  slides: OutlineSlide[];
  theme: ThemeName;
  footer: string;
  logo?: NewPicture;
}

export async function buildDeck(assets: Assets, { slides, theme, footer, logo }: Deck): Promise<Bytes> {
  const design = { theme: SLIDE_THEMES[theme], footer };
  const layouts = layoutsOf(design.theme);
  const edits = await PackageEdits.ofNewPackage();

  edits.addPart(THEME, themeXml(`Folio ${theme}`, design.theme), typeOf('theme'));
  for (const part of [PRESENTATION, MASTER]) edits.relate(part, 'theme', THEME);
  addMaster(edits, design, layouts, logo);

  const slideIds: string[] = [];
  for (const [index, slide] of slides.entries()) {
    const part = `ppt/slides/slide${index + 1}.xml`;
    const shapes = [
      ...(await filledPlaceholders(assets, design, layouts[slide.layout], slide)),
      ...footerShapes(footer, String(index + 1)),
    ];
    edits.addPart(
      part,
      partXml('p:sld', `<p:cSld>${shapeTree(shapes)}</p:cSld>`),
      typeOf('presentationml.slide'),
    );
    edits.relate(part, 'slideLayout', layoutPart(slide.layout));
    slideIds.push(
      `<p:sldId id="${FIRST_SLIDE_ID + index}" r:id="${edits.relate(PRESENTATION, 'slide', part)}"/>`,
    );
  }

  const presentation =
    `<p:sldMasterIdLst><p:sldMasterId id="${MASTER_ID}" r:id="${edits.relate(PRESENTATION, 'slideMaster', MASTER)}"/></p:sldMasterIdLst>` +
    `<p:sldIdLst>${slideIds.join('')}</p:sldIdLst>` +
    `<p:sldSz cx="${emu(SLIDE.width)}" cy="${emu(SLIDE.height)}"/><p:notesSz cx="6858000" cy="9144000"/>`;
  edits.addPart(
    PRESENTATION,
    partXml('p:presentation', presentation),
    typeOf('presentationml.presentation.main'),
  );
  edits.addPart('ppt/presProps.xml', partXml('p:presentationPr', ''), typeOf('presentationml.presProps'));
  edits.relate(PRESENTATION, 'presProps', 'ppt/presProps.xml');
  edits.relate('', 'officeDocument', PRESENTATION);
  return edits.zip();
}

function addMaster(
  edits: PackageEdits,
  design: Design,
  layouts: Record<LayoutName, Layout>,
  logo: NewPicture | undefined,
): void {
  const logoPart = `ppt/media/logo.${logo?.type}`;
  if (logo) edits.addPart(logoPart, logo.bytes, `image/${logo.type}`);
  const logoOn = (part: string): Shape[] =>
    logo ? [logoShape(edits.relate(part, 'image', logoPart), logoFrame(logo))] : [];

  const layoutIds = Object.entries(layouts).map(([name, layout]) => {
    const part = layoutPart(name);
    // A cover hides the master's shapes, the logo among them.
    edits.addPart(
      part,
      layoutXml(design, layout, layout.isCover ? logoOn(part) : []),
      typeOf('presentationml.slideLayout'),
    );
    edits.relate(part, 'slideMaster', MASTER);
    return edits.relate(MASTER, 'slideLayout', part);
  });
  edits.addPart(
    MASTER,
    masterXml(design, layouts.bullets, logoOn(MASTER), layoutIds),
    typeOf('presentationml.slideMaster'),
  );
}

async function filledPlaceholders(
  assets: Assets,
  { theme }: Design,
  layout: Layout,
  slide: OutlineSlide,
): Promise<Shape[]> {
  const shapes: Shape[] = [];
  for (const [index, placeholder] of layout.placeholders.entries()) {
    const texts = placeholder
      .paragraphsOf(slide)
      .map((text) => text.replace(/[\t-\r ]+/g, ' ').trim())
      .filter(Boolean);
    if (texts.length === 0) continue;
    const points = await fittingSize(assets, theme, placeholder, texts);
    const paragraphs = texts.map((text) =>
      paragraphXml(text, points < placeholder.points ? points : undefined),
    );
    shapes.push(placeholderShape({ type: placeholder.type, index, paragraphs: paragraphs.join('') }));
  }
  return shapes;
}
