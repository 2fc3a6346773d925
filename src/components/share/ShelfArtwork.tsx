import { getSpineTextColor } from '@/domain/books/spineColor';
import { arrangeShelves } from '@/domain/share/bookArrangement';
import { SpineLettering } from '../books/Spine';
import { ArtworkCanvas, type ArtworkProps } from './ArtworkCanvas';

export function ShelfArtwork({ books, unit }: ArtworkProps) {
  const arrangement = arrangeShelves(books);
  return (
    <ArtworkCanvas arrangement={arrangement} unit={unit}>
      {arrangement.spines.map((spine, index) => (
        <SpineLettering
          key={index}
          layout={spine}
          origin={spine}
          color={getSpineTextColor(spine.color)}
          scale={arrangement.scale * unit}
        />
      ))}
    </ArtworkCanvas>
  );
}
