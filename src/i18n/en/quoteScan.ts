export const quoteScan = {
  title: 'Scan a quote',
  captureHint: 'Hold the page flat and fill the frame with it.',
  remaining_zero: 'No free scanned quotes left today',
  remaining_one: '{{count, number}} free scanned quote left today',
  remaining_other: '{{count, number}} free scanned quotes left today',
  typeInstead: 'Type it instead',
  crop: {
    title: 'Frame the text',
    hint: 'Drag the edges to crop the photo.',
    rotate: 'Rotate',
    retake: 'Retake',
    confirm: 'Read the page',
    reading: 'Reading…',
    edges: { left: 'Left edge', top: 'Top edge', right: 'Right edge', bottom: 'Bottom edge' },
    noTextTitle: 'No text found',
    noTextMessage:
      'Check that the words are inside the frame, or retake the photo in better light.',
  },
  tool: 'Marking tool',
  tools: { highlight: 'Highlight', circle: 'Circle', move: 'Move the photo' },
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  hints: {
    highlight: 'Drag across the words, or tap the first and the last.',
    circle: 'Draw a loop around the words you want to keep.',
    move: 'Drag the photo, or tap the part you want to see.',
    lastWord: 'Starts at “{{word}}” – now tap the last word.',
  },
  changePhoto: 'Crop or retake',
  changePhotoTitle: 'Start again with the photo?',
  changePhotoMessage: 'The quotes you’ve marked haven’t been saved.',
  keepMarking: 'Keep marking',
  picker: {
    open: 'Choose from text',
    firstWord: 'Tap the first word of your quote.',
  },
  noPage: 'No page',
  editTitle: 'Edit quote',
  editMessage: 'Check the words against the page.',
  textRequired: 'Enter the words of the quote, or remove it.',
  remove: 'Remove quote',
  markAnother: 'Mark another',
  save_zero: 'Save quote',
  save_one: 'Save quote',
  save_other: 'Save {{count, number}} quotes',
  saved_one: 'Quote saved',
  saved_other: '{{count, number}} quotes saved',
  limit: {
    title: 'You’ve used today’s free scans',
    message:
      'You can save {{limit, number}} scanned quotes a day for free, and more after midnight. With Hushleaf Pro there’s no limit. What you’ve marked stays here while you decide.',
    upgrade: 'Get unlimited scans',
    dismiss: 'Not now',
    choiceTitle_one: 'Choose {{count, number}} quote to save',
    choiceTitle_other: 'Choose {{count, number}} quotes to save',
    choiceMessage:
      'You’ve marked more quotes than you have free scans left today. Hushleaf Pro saves them all.',
  },
};

export const quoteScanErrors = {
  photoUnreadable: 'This photo can’t be opened. Take a new one or choose another.',
  scanFailed: 'The page couldn’t be read this time. Try again, or retake the photo.',
  scanQuoteEmpty: 'Mark some words before saving.',
  scanLimitReached:
    'Nothing was saved: you can save {{limit, number}} scanned quotes a day for free.',
};
