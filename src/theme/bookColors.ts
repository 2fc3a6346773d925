/** Colours of drawn books and shelves. */
export const bookColors = {
  shade: '#000000',
  highlight: '#ffffff',
  blankSpines: ['#d6c2f7', '#955ae9', '#bd9af0'],
  lightShelf: ['#e2d0b6', '#cfb797'],
  darkShelf: ['#54473a', '#3d3329'],
  shelfShadow: '0 4px 7px rgba(0, 0, 0, 0.16)',
} as const;
