export const settings = {
  title: 'Settings',
  groups: {
    reading: 'Reading',
    backup: 'Backup',
    data: 'Your data',
    privacy: 'Privacy',
    app: 'App',
  },
  appearance: 'Appearance',
  appearances: { system: 'Match phone', light: 'Light', dark: 'Dark' },
  import: 'Import a library or clippings',
  exportCsv: 'Export a spreadsheet',
  exportCsvDescription: 'Books, reads and ratings, as CSV',
  analytics: 'Share anonymous usage',
  privacyLink: 'How Hushleaf treats your data',
  deleteAll: {
    label: 'Delete all data',
    title: 'Delete all data?',
    message:
      'Every book, read, session, note, quote, recording and goal on this phone will be deleted. This can’t be undone. Your cloud backups, exported files and subscription are kept.',
    confirm: 'Delete everything',
    running: 'Deleting your data',
    done: 'All data deleted',
  },
  onboarding: {
    step: 'Step {{number, number}} of {{total, number}}',
    next: 'Continue',
    skip: 'Skip',
    shelves: {
      title: 'Welcome to Hushleaf',
      message: 'A quiet home for everything you read. No account, and no limit on books.',
    },
    focus: {
      title: 'Read without the noise',
      message: 'Set a timer and block the apps that distract you. They unlock when time is up.',
      timeLeft: 'left to read',
      blocked: '3 apps blocked',
    },
    rereads: {
      title: 'Every read, remembered',
      message: 'Rate in half stars. Return to a favourite, and each earlier read stays as it was.',
      first: 'First read',
      second: 'Second read',
      third: 'Third read',
    },
    consent: {
      title: 'Share anonymous usage?',
      message: 'It shows us what to improve. You can change your answer in Settings.',
      shared: 'Which features are used',
      sharedDescription: 'Such as “a session was started”',
      notShared: 'Never what you read or write',
      notSharedDescription: 'No titles, notes, searches or app names',
      notLinked: 'Never linked to you',
      notLinkedDescription: 'Stored without any ID',
      yes: 'Yes, share',
      no: 'No, thanks',
    },
    backup: {
      title: 'Keep your library safe',
      message: 'Your library lives on this phone. A free backup takes it to your next one.',
      foundTitle: 'Welcome back',
      foundMessage: 'There’s a Hushleaf backup in {{provider}}. Pick up where you left off.',
      checking: 'Looking…',
      earlier: 'Earlier backups',
      none: 'None found',
      notConnected: 'Not connected to {{provider}}',
      unreachable: 'Couldn’t reach {{provider}}',
      latest: 'Your latest backup',
      restore: 'Restore my library',
      finish: 'Go to my library',
      finishWithoutRestore: 'Continue without restoring',
    },
  },
  privacy: {
    title: 'Privacy',
    heading: 'Your reading is your own',
    summary:
      'Hushleaf has no account, no adverts and no trackers. It contacts only its own server, your app store and your own cloud.',
    library: {
      title: 'Your library',
      text: 'Books, sessions, notes, photos and recordings are stored on this phone. Page scans and voice notes are turned into text on the phone too.',
    },
    backup: {
      title: 'Backups',
      text: 'Backups go to your own iCloud or Google Drive, where we can’t see them. A backup file that you export has no password, so keep it somewhere private.',
    },
    blocking: {
      title: 'App blocking',
      text: 'Screen-time access is used only for the apps you pick, and only during sessions you start. Your choice of apps never leaves this phone.',
    },
    search: {
      title: 'Searches and covers',
      text: 'Searches, scanned ISBNs and cover requests pass through Hushleaf’s server, which keeps no record of who asked for what. An import looks up covers only if you allow it.',
    },
    cloudAi: {
      title: 'Cloud AI',
      text: 'Off until you turn it on. Before each question, you see exactly which notes would be sent. They pass through our server to an AI provider, without any ID. Our server keeps only a count of your answers.',
    },
    subscription: {
      title: 'Subscription',
      text: 'Your app store handles payment. Our server checks the receipt and stores your plan with a random ID that this phone made. It never learns your name or card details.',
    },
    usage: {
      title: 'Anonymous usage',
      text: 'Sent only if you say yes. It names the feature that was used, never a book or anything you wrote, and is stored without any ID.',
    },
  },
  about: {
    title: 'About Hushleaf',
    version: 'Version {{version}}',
    tagline: 'Focused reading, and a log of every book.',
    dataCredits: 'Book data',
    openLibrary: 'Open Library',
    openLibraryDescription:
      'Book details and covers come from Open Library, a project of the Internet Archive. Covers belong to their rights holders.',
    designCredits: 'Type and icons',
    fonts: 'Manrope and Fraunces',
    fontsDescription: 'SIL Open Font License 1.1',
    icons: 'Ionicons',
    iconsDescription: 'MIT License',
    trademarks:
      'Goodreads, The StoryGraph and Kindle are trademarks of their owners, who are not connected with Hushleaf.',
  },
};

export const settingsErrors = {};
