export interface CoverImage {
  bytes: Buffer;
  /** A raster image type, such as `image/jpeg`. */
  contentType: string;
}

export interface CoverSource {
  /** Resolves to null if the source has no image for `coverId`. Rejects if the source fails. */
  fetchCover(coverId: number): Promise<CoverImage | null>;
}
