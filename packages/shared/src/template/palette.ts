type Rgb = readonly number[];

const DEFAULT_ACCENT = '#312e81';
const MIN_CONTRAST = 4.5;

export interface Palette {
  /** The colour as chosen. Only decoration uses it, since it may be as pale as the paper. */
  accent: string;
  /** A wash of it, behind key figures. */
  tint: string;
  /** The same hue, dark enough to read on the tint and so on white. */
  ink: string;
}

function toRgb(hex: string): Rgb {
  return [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));
}

function mix(hex: string, grey: number, share: number): string {
  const channels = toRgb(hex).map((channel) => Math.round(channel + (grey - channel) * share));
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

function luminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = toRgb(hex).map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG's ratio, for dark text on a light ground. */
export function contrast(text: string, ground: string): number {
  return (luminance(ground) + 0.05) / (luminance(text) + 0.05);
}

export function paletteFor(chosen: string | null): Palette {
  const accent = chosen ?? DEFAULT_ACCENT;
  const tint = mix(accent, 255, 0.93);
  let shade = 0;
  while (contrast(mix(accent, 0, shade), tint) < MIN_CONTRAST) shade += 0.02;
  return { accent: mix(accent, 0, 0), tint, ink: mix(accent, 0, shade) };
}
