export interface Sharing {
  /** Opens the share sheet for the file at `path`, a `FileStore` path. */
  shareFile(path: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
