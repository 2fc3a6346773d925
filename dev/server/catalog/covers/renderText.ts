import sharp, { type OverlayOptions } from 'sharp';

interface TextStyle {
  /** Pango font description, without a size. */
  font: string;
  /** Path below `@expo-google-fonts`. */
  fontPath: string;
  maxSize: number;
  /** In em. */
  letterSpacing: number;
  isUppercase?: boolean;
}

const SANS = {
  font: 'Manrope, Ultra-Bold',
  fontPath: 'manrope/800ExtraBold/Manrope_800ExtraBold.ttf',
};
const ITALIC = {
  font: 'Fraunces, Medium Italic',
  fontPath: 'fraunces/500Medium_Italic/Fraunces_500Medium_Italic.ttf',
};
const SERIF = {
  font: 'Fraunces, Semi-Bold',
  fontPath: 'fraunces/600SemiBold/Fraunces_600SemiBold.ttf',
};

const TEXT_STYLES = {
  serif: { ...SERIF, maxSize: 78, letterSpacing: -0.015 },
  italic: { ...ITALIC, maxSize: 84, letterSpacing: -0.015 },
  sans: { ...SANS, maxSize: 88, letterSpacing: -0.03 },
  capitals: { ...SANS, maxSize: 68, letterSpacing: 0.07, isUppercase: true },
  serifCapitals: { ...SERIF, maxSize: 66, letterSpacing: 0.04, isUppercase: true },
  byline: { ...SANS, maxSize: 19, letterSpacing: 0.14, isUppercase: true },
  italicByline: { ...ITALIC, maxSize: 27, letterSpacing: 0 },
} satisfies Record<string, TextStyle>;

export interface TextBox {
  style: keyof typeof TEXT_STYLES;
  left: number;
  top: number;
  width: number;
  height: number;
  align: 'left' | 'center';
}

const LINE_HEIGHT = 1.1;
const PANGO_UNITS_PER_POINT = 1024;

function wrapWords(words: string[], maxLength: number): string[] {
  const lines: string[] = [];
  for (const word of words) {
    const lastLine = lines.at(-1);
    if (lastLine && lastLine.length + word.length < maxLength)
      lines[lines.length - 1] += ` ${word}`;
    else lines.push(word);
  }
  return lines;
}

/** Chooses the line breaks that allow the largest estimated font size, favouring fewer lines. */
function breakLines(text: string, box: TextBox, style: TextStyle): string[] {
  const characterWidth = (style.isUppercase ? 0.64 : 0.53) + style.letterSpacing;
  const scoreLines = (lines: string[]) =>
    Math.min(
      style.maxSize,
      box.height / (lines.length * LINE_HEIGHT),
      ...lines.map((line) => box.width / (line.length * characterWidth)),
    ) *
    0.95 ** lines.length;
  return Array.from(text, (_, index) => wrapWords(text.split(' '), index + 1)).reduce(
    (best, lines) => (scoreLines(lines) > scoreLines(best) ? lines : best),
  );
}

/** Renders `text` as an overlay that lies inside `box`. `scale` is in pixels per cover unit. */
export async function renderText(
  text: string,
  box: TextBox,
  color: string,
  scale: number,
): Promise<OverlayOptions> {
  const style: TextStyle = TEXT_STYLES[box.style];
  const size = style.maxSize * scale;
  const toPangoUnits = (em: number) => Math.round(em * size * PANGO_UNITS_PER_POINT);
  const markup = breakLines(style.isUppercase ? text.toUpperCase() : text, box, style)
    .join('\n')
    .replaceAll("'", '’')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;');
  const { data, info } = await sharp({
    text: {
      text: `<span foreground="${color}" letter_spacing="${toPangoUnits(style.letterSpacing)}" line_height="${toPangoUnits(LINE_HEIGHT)}">${markup}</span>`,
      font: `${style.font} ${size}`,
      fontfile: require.resolve(`@expo-google-fonts/${style.fontPath}`),
      align: box.align,
      rgba: true,
    },
  })
    .resize(Math.floor(box.width * scale), Math.floor(box.height * scale), {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const leftMargin = box.align === 'center' ? (box.width * scale - info.width) / 2 : 0;
  return {
    input: data,
    raw: { width: info.width, height: info.height, channels: info.channels },
    left: Math.round(box.left * scale + leftMargin),
    top: Math.round((box.top + box.height / 2) * scale - info.height / 2),
  };
}
