export const imports = {
  title: 'Import',
  heroTitle: 'Bring your library with you',
  heroMessage:
    'Your file is read on this phone, and you see what’s in it before anything is added.',
  source: 'Import from',
  chooseFile: 'Choose file',
  chooseAnotherFile: 'Choose another file',
  failedTitle: 'Nothing was imported',
  stepsTitle: 'How to get your file',
  keptTitle: 'What comes with it',
  formats: {
    goodreads: 'Goodreads',
    storygraph: 'StoryGraph',
    clippings: 'Kindle',
    hushleaf: 'Hushleaf',
  },
  steps: {
    goodreads: [
      'Sign in at goodreads.com in a browser and choose the desktop site.',
      'Open My Books, then Import and export, and tap Export Library.',
      'Save the file when its link appears, then choose it here.',
    ],
    storygraph: [
      'Open StoryGraph and go to Manage Account.',
      'Tap Export StoryGraph Library, then Generate export.',
      'Download the file when it’s ready, then choose it here.',
    ],
    clippings: [
      'Connect your Kindle to a computer with its USB cable.',
      'Find “My Clippings.txt” in the Kindle’s documents folder.',
      'Send the file to this phone, then choose it here.',
    ],
  },
  kept: {
    shelves: 'Shelves',
    ratings: 'Ratings',
    halfStars: 'Half stars',
    rereads: 'Rereads',
    dates: 'Dates',
    tags: 'Tags',
    reviews: 'Reviews',
    highlights: 'Highlights',
    notes: 'Notes',
    pages: 'Page numbers',
  },

  phases: { reading: 'Reading your file', importing: 'Adding to your library' },
  progressMessage: 'Keep Hushleaf open. If you cancel, your library stays as it was.',

  dateOrderTitle: 'Which date is {{date}}?',
  dateOrderMessage:
    'The dates in this file can be read two ways. Your answer applies to all of them.',
  dateOrders: { dayFirst: 'Day first', monthFirst: 'Month first' },

  booksReady_zero: 'Nothing new to add',
  booksReady_one: '{{count, number}} book to add',
  booksReady_other: '{{count, number}} books to add',
  booksAdded_one: '{{count, number}} book added',
  booksAdded_other: '{{count, number}} books added',
  clippingsReady_zero: 'Nothing new to add',
  clippingsReady_one: '{{count, number}} clipping to add',
  clippingsReady_other: '{{count, number}} clippings to add',
  clippingsAdded_one: '{{count, number}} clipping added',
  clippingsAdded_other: '{{count, number}} clippings added',
  importBooks_one: 'Import {{count, number}} book',
  importBooks_other: 'Import {{count, number}} books',
  importClippings_one: 'Import {{count, number}} clipping',
  importClippings_other: 'Import {{count, number}} clippings',
  goToLibrary: 'Go to library',
  importAnother: 'Import another',

  lookUpCovers: 'Find covers and page counts',
  lookUpCoversDescription: 'Sends only the ISBNs to Hushleaf’s server.',
  findingCovers: 'Finding covers',
  coversLeft_one: '{{count, number}} book to go. You can carry on meanwhile.',
  coversLeft_other: '{{count, number}} books to go. You can carry on meanwhile.',
  coversOffline: 'Covers will fill in when you’re back online.',

  rowGroups: 'Rows in the file',
  counts: {
    new: 'New',
    added: 'Added',
    merged: 'Merged',
    duplicate: 'Duplicates',
    skipped: 'Skipped',
    quotes: 'Quotes',
    notes: 'Notes',
    books: 'Books',
  },
  groupTitles: {
    added: 'Books',
    merged: 'Merged rows',
    duplicate: 'Already in your library',
    skipped: 'Skipped rows',
    warning: 'Rows to check',
  },
  emptyGroups: {
    added: 'This file has no new books.',
    merged: 'No book appears twice in this file.',
    duplicate: 'None of these books was in your library before.',
    skipped: 'No row had to be skipped.',
    warning: 'Every row could be read.',
  },
  warningCount_one:
    '{{count, number}} row has a detail that can’t be read. The rest of it is kept.',
  warningCount_other:
    '{{count, number}} rows have details that can’t be read. The rest of each is kept.',
  showRows_one: 'Show the row',
  showRows_other: 'Show the rows',
  row: 'Row {{row}}',
  readCount_one: 'Read once',
  readCount_other: 'Read {{count, number}} times',
  mergedReason: 'Same book as row {{row}}, so their reads are combined',
  duplicateReason: 'Already in your library',
  duplicateReasonWithTitle: 'Already in your library as “{{title}}”',
  rowSkipReasons: {
    missingTitle: 'It has no title',
    misaligned: 'Its cells don’t line up with the column names',
  },
  rowWarnings: {
    date: 'A date can’t be read',
    rating: 'The rating can’t be read',
    pageCount: 'The page count can’t be read',
    readCount: 'The number of reads can’t be read',
    readHistory: 'Part of the read history can’t be read',
    truncated: 'The row ends before its shelf',
  },

  clippingsBooksTitle: 'Books in this file',
  unmatchedHint_one:
    '{{count, number}} title doesn’t match your library. Tap it to choose where it goes.',
  unmatchedHint_other:
    '{{count, number}} titles don’t match your library. Tap one to choose where it goes.',
  quoteCount_one: '{{count, number}} quote',
  quoteCount_other: '{{count, number}} quotes',
  noteCount_one: '{{count, number}} note',
  noteCount_other: '{{count, number}} notes',
  nothingNew: 'Nothing new',
  inLibrary: 'In your library',
  newOnShelf: 'New book on {{shelf}}',
  attachedTo: 'Attached to {{title}}',
  titleSkipped: 'Skipped',
  choiceSubtitle: 'Where should its quotes and notes go?',
  addToShelf: 'Add to {{shelf}}',
  attachToBook: 'Attach to a book in my library',
  skipTitle: 'Skip this book',
  attachTitle: 'Attach to a book',
  searchLibrary: 'Search your library',
  noBookFound: 'No book in your library matches.',
  searchForMore: 'Search to find another book.',
  leftOutTitle: 'Skipped entries',
  clippingSkipReasons: {
    duplicate: 'Already saved',
    superseded: 'Earlier versions of resized highlights',
    bookmark: 'Bookmarks',
    clippingLimit: 'Hidden by the publisher’s clipping limit',
    empty: 'Without any text',
    unreadable: 'Couldn’t be read',
    skippedTitle: 'From books you skipped',
  },
};

export const importsErrors = {
  importTooLarge:
    'This file is larger than {{limit}} MB, far more than a library export. Check that you chose the right file.',
  notUtf8:
    'This file isn’t UTF-8 text. If you opened it in a spreadsheet, save it as “CSV UTF-8” and try again.',
  noHeader:
    'This doesn’t look like a Goodreads or StoryGraph export. It needs the columns Title, Author and either Exclusive Shelf or Read Status.',
  unclosedQuote:
    'A quotation mark in row {{row}} isn’t closed properly, so the file may be cut short or damaged. Fix that row or export the file again.',
  noEntries:
    'There are no Kindle highlights or notes in this file. Choose “My Clippings.txt” from your Kindle.',
  tooManyRecords:
    'This file has more than {{limit, number}} rows or reads. Check its Read Count column, or split it into smaller files.',
  tooManyReads:
    'The book in row {{row}} has more than {{limit, number}} reads. Check the file for repeated rows.',
  noBooksToExport: 'There are no books to export yet.',
  taskCancelled: 'Cancelled. Nothing was changed.',
};
