export interface CatalogEdition {
  isbn13: string | null;
  pageCount: number | null;
  /** Defaults to the title of the work. */
  title?: string;
  /** Defaults to the cover of the work. */
  coverId?: number | null;
}

export interface CatalogWork {
  /** Stable across imports. Defaults to a hash of `title` and `authors`. */
  id?: string;
  title: string;
  authors: string[];
  year: number | null;
  /** A non-negative integer that is proportional to the number of readers. */
  popularity: number;
  coverId: number | null;
  editions: CatalogEdition[];
}
