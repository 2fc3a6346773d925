import type { PhotoEdit, Photos } from '@/platform/photos';
import {
  type RecognizedPage,
  type TextRecognition,
  TextRecognitionError,
} from '@/platform/textRecognition';
import type { FakeContext } from './device';

const EMPTY_PAGE: RecognizedPage = { width: 1, height: 1, words: [] };

function rotateClockwise({ width, height, words }: RecognizedPage): RecognizedPage {
  return {
    width: height,
    height: width,
    words: words.map((word) => ({
      ...word,
      x: 1 - word.y - word.height,
      y: word.x,
      width: word.height,
      height: word.width,
    })),
  };
}

/** Returns the words that lie wholly inside the edited image. Rotation is in quarter turns. */
function transformWords(source: RecognizedPage, { rotationDegrees = 0, crop }: PhotoEdit) {
  let page = source;
  for (let degrees = 0; degrees < rotationDegrees; degrees += 90) page = rotateClockwise(page);
  if (!crop) return page.words;
  return page.words
    .map((word) => ({
      ...word,
      x: (word.x * page.width - crop.originX) / crop.width,
      y: (word.y * page.height - crop.originY) / crop.height,
      width: (word.width * page.width) / crop.width,
      height: (word.height * page.height) / crop.height,
    }))
    .filter(({ x, y, width, height }) => x >= 0 && y >= 0 && x + width <= 1 && y + height <= 1);
}

/** Finds the registered words of an image, and no text in any other image. */
export function createFakeTextRecognition({ createState }: FakeContext) {
  const state = createState<{ mode: 'normal' | 'noText' | 'failure' }>('phone:textRecognition', {
    mode: 'normal',
  });
  const pagesByUri = new Map<string, RecognizedPage>();
  const textRecognition: TextRecognition = {
    async recognizeText(imageUri) {
      const { mode } = state.getState();
      if (mode === 'failure') throw new TextRecognitionError('failed');
      return (mode === 'normal' && pagesByUri.get(imageUri)) || EMPTY_PAGE;
    },
  };
  return {
    ...textRecognition,
    state,
    pagesByUri,
    /** Wraps `photos` so that an edited copy of a registered image is registered too. */
    trackEdits: (photos: Photos): Photos => ({
      ...photos,
      async editPhoto(uri, edit) {
        const photo = await photos.editPhoto(uri, edit);
        const source = pagesByUri.get(uri);
        const { width, height } = photo;
        if (source) {
          pagesByUri.set(photo.uri, { width, height, words: transformWords(source, edit) });
        }
        return photo;
      },
    }),
  };
}
