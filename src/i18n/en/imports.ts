export const imports = {};

export const importsErrors = {
  noBooksToExport: 'There are no books to export yet.',
  taskCancelled: 'Cancelled. Nothing was changed.',
};
