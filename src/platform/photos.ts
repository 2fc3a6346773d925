export interface Photo {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoEdit {
  /** Clockwise, applied first. */
  rotationDegrees?: number;
  /** In pixels of the rotated image. */
  crop?: { originX: number; originY: number; width: number; height: number };
  /** The result is scaled down so that neither side exceeds this many pixels. */
  maxSize: number;
}

export interface Photos {
  /**
   * Opens the system photo picker. Resolves to null if the reader cancels.
   * @throws AppError `photoUnreadable`
   */
  pickPhoto(): Promise<Photo | null>;
  /** Writes an upright JPEG without metadata to a temporary file. */
  editPhoto(uri: string, edit: PhotoEdit): Promise<Photo>;
}
