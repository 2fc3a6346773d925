export interface Goal {
  year: number;
  targetBooks: number;
}
