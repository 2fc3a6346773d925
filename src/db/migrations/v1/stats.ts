export const statsStatements = [
  `CREATE TABLE goals (
    year INTEGER PRIMARY KEY,
    target_books INTEGER NOT NULL CHECK (target_books > 0)
  ) STRICT`,
];
