export interface PickedDocument {
  uri: string;
  name: string;
  byteCount: number;
}

export interface DocumentPicker {
  /** Resolves to null if the reader cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
