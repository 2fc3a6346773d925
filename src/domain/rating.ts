/** A rating as an integer count of half stars, 1 to 10. */
export type Rating = number;

export const MAX_RATING = 10;

export function isValidRating(value: number): boolean {
  return Number.isInteger(value) && value >= 1 && value <= MAX_RATING;
}

/** Converts half stars to the 0.5 to 5 scale that is shown and exported. */
export function toStars(rating: Rating): number {
  return rating / 2;
}
