import type { RecognizedPage, RecognizedWord } from '@/platform/textRecognition';

/** The last paragraphs of George Eliot's Middlemarch (1872), which is in the public domain. */
const PARAGRAPHS = [
  [
    'But we insignificant people with our daily',
    'words and acts are preparing the lives of',
    'many Dorotheas, some of which may pre-',
    'sent a far sadder sacrifice than that of the',
    'Dorothea whose story we know.',
  ],
  [
    'Her finely-touched spirit had still its fine',
    'issues, though they were not widely visible.',
    'Her full nature, like that river of which',
    'Cyrus broke the strength, spent itself in',
    'channels which had no great name on the',
    'earth. But the effect of her being on those',
    'around her was incalculably diffusive: for',
    'the growing good of the world is partly de-',
    'pendent on unhistoric acts; and that things',
    'are not so ill with you and me as they might',
    'have been, is half owing to the number who',
    'lived faithfully a hidden life, and rest in',
    'unvisited tombs.',
  ],
];
const WIDTH = 1200;
const HEIGHT = 1440;
const TILT_DEGREES = -1.8;
const TEXT_LEFT = 140;
const TEXT_WIDTH = 920;
const LINE_HEIGHT = 62;
const INDENT = 50;
const FONT_FAMILY = 'Georgia, "Liberation Serif", serif';

function drawPaper(context: CanvasRenderingContext2D): void {
  for (const [index, color] of ['#5d2f2a', '#cdbf9f', '#dccfb1', '#c9bb9b'].entries()) {
    context.fillStyle = color;
    context.fillRect(-60, index ? 38 : 24, WIDTH + 42 - index * 7, HEIGHT - (index ? 76 : 48));
  }
  const shading = context.createLinearGradient(-20, 0, WIDTH, 0);
  shading.addColorStop(0, '#d9ccb0');
  shading.addColorStop(0.035, '#9c8c6e');
  shading.addColorStop(0.07, '#dfd2b6');
  shading.addColorStop(0.2, '#f5eddb');
  shading.addColorStop(1, '#eadfc7');
  context.fillStyle = shading;
  context.fillRect(-60, 38, WIDTH + 15, HEIGHT - 76);
}

/** Draws `text` and returns its axis-aligned box in fractions of the canvas. */
function drawWord(context: CanvasRenderingContext2D, text: string, left: number, baseline: number) {
  context.fillText(text, left, baseline);
  const { width, fontBoundingBoxAscent, fontBoundingBoxDescent } = context.measureText(text);
  const corners = [left, left + width].flatMap((x) =>
    [baseline - fontBoundingBoxAscent * 0.85, baseline + fontBoundingBoxDescent].map((y) =>
      context.getTransform().transformPoint({ x, y }),
    ),
  );
  const box = new DOMQuad(...corners).getBounds();
  return {
    text,
    x: box.x / WIDTH,
    y: box.y / HEIGHT,
    width: box.width / WIDTH,
    height: box.height / HEIGHT,
  };
}

/** Draws a slightly tilted book page on `canvas` and returns the positions of its words. */
export function drawSamplePage(canvas: HTMLCanvasElement): RecognizedPage {
  Object.assign(canvas, { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d')!;
  context.fillStyle = '#2f241c';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.translate(WIDTH / 2, HEIGHT / 2);
  context.rotate((TILT_DEGREES * Math.PI) / 180);
  context.translate(-WIDTH / 2, -HEIGHT / 2);
  drawPaper(context);

  // The installed serif font varies, so its size is fitted to the longest line.
  const measureWidth = (text: string) => context.measureText(text).width;
  context.font = `100px ${FONT_FAMILY}`;
  const fontSize = (98 * TEXT_WIDTH) / Math.max(...PARAGRAPHS.flat().map(measureWidth));
  context.font = `${fontSize}px ${FONT_FAMILY}`;
  context.fillStyle = '#2b2419';

  const words: RecognizedWord[] = [];
  let lineIndex = 0;
  for (const lines of PARAGRAPHS) {
    for (const line of lines) {
      const texts = line.split(' ');
      const indent = lineIndex > 0 && line === lines[0] ? INDENT : 0;
      const spaceWidth =
        line === lines.at(-1)
          ? measureWidth(' ')
          : (TEXT_WIDTH - indent - measureWidth(texts.join(''))) / (texts.length - 1);
      let left = TEXT_LEFT + indent;
      for (const text of texts) {
        words.push({ ...drawWord(context, text, left, 160 + lineIndex * LINE_HEIGHT), lineIndex });
        left += measureWidth(text) + spaceWidth;
      }
      lineIndex++;
    }
  }
  context.font = `${fontSize * 0.8}px ${FONT_FAMILY}`;
  words.push({ ...drawWord(context, '838', (WIDTH - measureWidth('838')) / 2, 1335), lineIndex });
  return { width: WIDTH, height: HEIGHT, words };
}
