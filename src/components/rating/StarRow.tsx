import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useAppTheme } from '@/contexts/theme';
import { type Rating, toStars } from '@/domain/rating';

const STAR_INDEXES = [0, 1, 2, 3, 4];
const CELL_SIZE = 24;
const STROKE_WIDTH = 1.4;
const LEFT_HALF_PATH = 'M12 2.6 9.3 9.1 2.4 9.6 7.7 14.2 6 21 12 17.3';
const STAR_PATH = `${LEFT_HALF_PATH} 18 21 16.3 14.2 21.6 9.6 14.7 9.1Z`;

interface StarRowProps {
  rating: Rating | null;
  /** Width and height of one star's cell. */
  starSize?: number;
}

/** Five stars with no accessible name. */
export function StarShapes({ rating, starSize = 18 }: StarRowProps) {
  const { colors } = useAppTheme();
  // The outline of an empty star stays thin at any size.
  const emptyStrokeWidth = STROKE_WIDTH * Math.min(1, CELL_SIZE / starSize);
  return (
    <Svg
      aria-hidden
      width={starSize * 5}
      height={starSize}
      viewBox={`0 0 ${CELL_SIZE * 5} ${CELL_SIZE}`}
    >
      {STAR_INDEXES.map((index) => {
        const halfCount = (rating ?? 0) - index * 2;
        return (
          <G key={index} transform={`translate(${index * CELL_SIZE} 0)`}>
            {halfCount === 1 && <Path d={LEFT_HALF_PATH} fill={colors.star} />}
            <Path
              d={STAR_PATH}
              fill={halfCount >= 2 ? colors.star : 'none'}
              stroke={halfCount >= 1 ? colors.star : colors.mutedText}
              strokeOpacity={halfCount >= 1 ? 1 : 0.75}
              strokeWidth={halfCount >= 1 ? STROKE_WIDTH : emptyStrokeWidth}
              strokeLinejoin="round"
            />
          </G>
        );
      })}
    </Svg>
  );
}

export function useRatingLabel(rating: Rating | null): string {
  const { t } = useTranslation();
  return rating === null ? t('common.notRated') : t('common.starCount', { count: toStars(rating) });
}

/** A read-only rating. */
export function StarRow(props: StarRowProps) {
  return (
    <View accessible role="img" aria-label={useRatingLabel(props.rating)}>
      <StarShapes {...props} />
    </View>
  );
}
