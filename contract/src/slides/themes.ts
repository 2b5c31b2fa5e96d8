// The app draws its pictures of the themes, and the engine writes the decks, from this one description.

/** In points. */
export const SLIDE = { width: 960, height: 540 };

export type Frame = readonly [x: number, y: number, width: number, height: number];

/** PowerPoint's own names: ground and text of content slides (1) and of covers (2), and two accents. */
export type ColorRole = 'bg1' | 'tx1' | 'bg2' | 'tx2' | 'accent1' | 'accent2';

/** A `wedge` is the half of its frame that holds the bottom right corner. */
export type Ornament = readonly [shape: 'rect' | 'ellipse' | 'wedge', color: ColorRole, frame: Frame];

export interface SlideTheme {
  colors: Record<ColorRole, string>;
  /** Only fonts whose metrics we ship, so that text can be fitted exactly. */
  fonts: { heading: string; body: string };
  hasBoldHeadings: boolean;
  isCentred: boolean;
  bullet: string;
  content: { title: Frame; titleColor: ColorRole; body: Frame; ornaments: Ornament[] };
  /** Title, section and closing slides. */
  cover: { text: Frame; ornaments: Ornament[] };
}

export const SLIDE_THEMES = {
  harbour: {
    colors: {
      bg1: 'FFFFFF',
      tx1: '1C2733',
      bg2: '12304F',
      tx2: 'FFFFFF',
      accent1: '1F6FB2',
      accent2: 'F2B134',
    },
    fonts: { heading: 'Calibri', body: 'Calibri' },
    hasBoldHeadings: true,
    isCentred: false,
    bullet: '•',
    content: {
      title: [60, 14, 840, 84],
      titleColor: 'tx2',
      body: [60, 150, 840, 330],
      ornaments: [
        ['rect', 'bg2', [0, 0, 960, 112]],
        ['rect', 'accent2', [0, 112, 960, 5]],
      ],
    },
    cover: {
      text: [70, 70, 620, 400],
      ornaments: [
        ['wedge', 'accent2', [700, 0, 260, 490]],
        ['wedge', 'accent1', [720, 38, 240, 452]],
        ['rect', 'accent1', [0, 488, 960, 2]],
      ],
    },
  },
  paper: {
    colors: {
      bg1: 'FBF8F1',
      tx1: '2B2622',
      bg2: 'F1E9D8',
      tx2: '2B2622',
      accent1: '8C2F2B',
      accent2: 'B89B5E',
    },
    fonts: { heading: 'Cambria', body: 'Cambria' },
    hasBoldHeadings: false,
    isCentred: true,
    bullet: '–',
    content: {
      title: [90, 30, 780, 90],
      titleColor: 'accent1',
      body: [110, 160, 740, 315],
      ornaments: [
        ['rect', 'accent2', [420, 128, 120, 2]],
        ['rect', 'accent2', [60, 490, 840, 1]],
      ],
    },
    cover: {
      text: [120, 80, 720, 390],
      ornaments: [
        ['rect', 'accent1', [60, 44, 840, 4]],
        ['rect', 'accent2', [60, 53, 840, 1]],
        ['rect', 'accent2', [60, 480, 840, 1]],
        ['rect', 'accent1', [60, 486, 840, 4]],
      ],
    },
  },
  midnight: {
    colors: {
      bg1: '14161F',
      tx1: 'ECEEF6',
      bg2: '0B0C14',
      tx2: 'FFFFFF',
      accent1: '5EE0C8',
      accent2: '6B4DF0',
    },
    fonts: { heading: 'Arial', body: 'Arial' },
    hasBoldHeadings: false,
    isCentred: false,
    bullet: '›',
    content: {
      title: [60, 36, 770, 90],
      titleColor: 'accent1',
      body: [60, 150, 840, 330],
      ornaments: [
        ['ellipse', 'accent2', [856, 50, 56, 56]],
        ['ellipse', 'accent1', [846, 88, 22, 22]],
      ],
    },
    cover: {
      text: [60, 70, 580, 400],
      ornaments: [
        ['ellipse', 'accent2', [670, 110, 260, 260]],
        ['ellipse', 'accent1', [665, 310, 90, 90]],
      ],
    },
  },
  meadow: {
    colors: {
      bg1: 'F6FAF4',
      tx1: '1F2E24',
      bg2: 'DDEBD5',
      tx2: '1B3A27',
      accent1: '2E6E45',
      accent2: 'A9CC8C',
    },
    fonts: { heading: 'Cambria', body: 'Calibri' },
    hasBoldHeadings: true,
    isCentred: false,
    bullet: '•',
    content: {
      title: [36, 60, 250, 400],
      titleColor: 'tx2',
      body: [356, 60, 556, 410],
      ornaments: [
        ['rect', 'bg2', [0, 0, 310, 540]],
        ['rect', 'accent2', [310, 0, 6, 540]],
      ],
    },
    cover: {
      text: [300, 70, 600, 400],
      ornaments: [
        ['ellipse', 'accent2', [40, 90, 150, 330]],
        ['ellipse', 'accent1', [135, 200, 110, 240]],
      ],
    },
  },
  signal: {
    colors: {
      bg1: 'FFFFFF',
      tx1: '161616',
      bg2: 'C93312',
      tx2: 'FFFFFF',
      accent1: 'C93312',
      accent2: '161616',
    },
    fonts: { heading: 'Arial', body: 'Arial' },
    hasBoldHeadings: true,
    isCentred: false,
    bullet: '■',
    content: {
      title: [84, 36, 816, 96],
      titleColor: 'tx1',
      body: [84, 156, 816, 324],
      ornaments: [
        ['rect', 'accent1', [0, 0, 36, 540]],
        ['rect', 'accent2', [0, 48, 60, 72]],
      ],
    },
    cover: {
      text: [110, 70, 780, 400],
      ornaments: [
        ['rect', 'accent2', [0, 0, 36, 540]],
        ['rect', 'tx2', [36, 200, 36, 90]],
      ],
    },
  },
  linen: {
    colors: {
      bg1: 'FFFFFF',
      tx1: '33363B',
      bg2: 'FFFFFF',
      tx2: '202226',
      accent1: '5B6472',
      accent2: 'D9DCE1',
    },
    fonts: { heading: 'Times New Roman', body: 'Calibri' },
    hasBoldHeadings: false,
    isCentred: false,
    bullet: '·',
    content: {
      title: [60, 30, 840, 90],
      titleColor: 'tx2',
      body: [60, 156, 840, 324],
      ornaments: [['rect', 'accent2', [60, 126, 840, 1]]],
    },
    cover: {
      text: [150, 70, 720, 400],
      ornaments: [
        ['rect', 'accent1', [110, 0, 1, 330]],
        ['ellipse', 'accent1', [105, 330, 11, 11]],
      ],
    },
  },
} satisfies Record<string, SlideTheme>;

export type ThemeName = keyof typeof SLIDE_THEMES;
export const THEME_NAMES = Object.keys(SLIDE_THEMES) as ThemeName[];
export const DEFAULT_THEME: ThemeName = 'harbour';
