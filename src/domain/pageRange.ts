/** The rows of one page of a list, as SQL's OFFSET and LIMIT. */
export interface PageRange {
  offset: number;
  limit: number;
}
