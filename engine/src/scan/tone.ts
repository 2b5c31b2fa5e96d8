/** White paper and a pale desk often differ only in hue, so hue counts for more than brightness. */
const HUE_GAIN = 700;

/** Keeps the noise in dark parts from passing for contrast. */
const BLACK_LEVEL = 90;

/** Brightness, red against green, and yellow against blue. They are ratios, so that dim light changes no contrast. */
export type Tone = [number, number, number];

/** A step of 1 in brightness is a change of about one per cent. */
export function toneOf(red: number, green: number, blue: number): Tone {
  const sum = red + green + blue + BLACK_LEVEL;
  return [
    100 * Math.log(sum),
    (HUE_GAIN * (red - green)) / sum,
    (HUE_GAIN * ((red + green) / 2 - blue)) / sum,
  ];
}

/** `a + factor * b` */
export function addTones(a: Tone, b: Tone, factor = 1): Tone {
  return [a[0] + factor * b[0], a[1] + factor * b[1], a[2] + factor * b[2]];
}

export function meanTone(tones: Tone[]): Tone {
  return tones.reduce<Tone>((sum, tone) => addTones(sum, tone, 1 / tones.length), [0, 0, 0]);
}

export function dot(a: Tone, b: Tone): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function strengthOf(contrast: Tone): number {
  return Math.sqrt(dot(contrast, contrast));
}
