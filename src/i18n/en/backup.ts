export const backup = {
  providers: { iCloud: 'iCloud', googleDrive: 'Google Drive' },
  instant: '{{date}} at {{time}}',
  mediaCount_one: '{{count, number}} media file',
  mediaCount_other: '{{count, number}} media files',
  megabytes: '{{size}} MB',
  cloud: {
    switch: 'Back up to {{provider}}',
    backUpNow: 'Back up now',
    running: 'Backing up…',
    done: 'Backed up to {{provider}}',
    connect: 'Connect {{provider}}',
    checkAgain: 'Check again',
    off: 'Off. Nothing is backed up automatically.',
    empty: 'Starts when you add a book',
    never: 'No backup yet',
    last: 'Last backup: {{instant}}',
    problems: {
      signedOut: 'Sign in to {{provider}} in your phone’s settings',
      consentRequired: '{{provider}} needs your permission',
      unreachable: '{{provider}} couldn’t be reached. Hushleaf will try again.',
      full: '{{provider}} is full. Free up some space there.',
      waitingForWifi: 'Waiting for Wi-Fi, because this backup is large',
      failed: 'The last attempt failed. Check that your phone has free space.',
    },
    thisPhone: 'This phone',
    otherPhone: 'Another phone or an earlier install',
    chooseTitle: 'Your {{provider}} backups',
    chooseMessage: 'Choose one to see what it holds. Nothing changes until you confirm.',
    noneTitle: 'No backups found',
    noneMessage:
      'Check that this phone uses the same {{provider}} account as before. On a new phone, backups can take a few minutes to appear.',
    unavailableTitle: 'Can’t open {{provider}}',
    delete: 'Delete backup from {{instant}}',
    deleteTitle: 'Delete this backup?',
    deleteMessage: '{{summary}}. It will be removed from {{provider}} for good.',
    deleteConfirm: 'Delete backup',
  },
  offer: {
    title: 'Restore your library?',
    message: 'There’s a Hushleaf backup in {{provider}}: {{summary}}.',
    confirm: 'See backups',
    cancel: 'Not now',
  },
  export: {
    label: 'Export a full backup',
    description: 'Everything, in one JSON file',
    running: 'Preparing your backup',
  },
  keepOpen: 'Keep Hushleaf open until this finishes.',
  restore: {
    title: 'Restore',
    fromCloud: 'Restore from {{provider}}',
    fromFile: 'Restore from a file',
    fileTitle: 'Bring your library back',
    fileMessage:
      'Choose a backup that you exported from Hushleaf. You’ll see what it holds before anything changes.',
    chooseFile: 'Choose a backup file',
    checking: 'Checking the backup',
    previewTitle: 'Ready to restore',
    backupColumn: 'Backup',
    phoneColumn: 'This phone',
    comparisonRow:
      '{{name}}: {{backupCount, number}} in the backup, {{phoneCount, number}} on this phone',
    sections: {
      books: 'Books',
      reads: 'Reads',
      sessions: 'Sessions',
      notes: 'Notes',
      quotes: 'Quotes',
      voiceNotes: 'Voice notes',
    },
    replaceNotice:
      'The backup replaces the library on this phone. You can undo this in Settings until your next restore.',
    confirm: 'Restore this backup',
    confirmReplace: 'Replace my library',
    running: 'Restoring your library',
    doneTitle: 'Your library is back',
    doneMessage_one: '{{count, number}} book is on your shelves.',
    doneMessage_other: '{{count, number}} books are on your shelves.',
    openLibrary: 'Go to my library',
  },
  undo: {
    label: 'Undo last restore',
    title: 'Undo the last restore?',
    message:
      'This brings back the library from before it: {{summary}}. What’s on your shelves now is set aside, and undoing again returns to it.',
    confirm: 'Undo restore',
    done: 'Restore undone',
  },
  recovery: {
    title: 'Your library didn’t open',
    message:
      'Nothing has been deleted. Check that your phone has free space and try again, or restore a backup.',
    startEmpty: 'Start with an empty library',
    startEmptyTitle: 'Start with an empty library?',
    startEmptyMessage:
      'The library that didn’t open stays on this phone, but Hushleaf stops trying to open it. You can still restore a backup in Settings.',
    startEmptyConfirm: 'Start again',
  },
};

export const backupErrors = {
  backupForeign:
    'This file isn’t a Hushleaf backup. For a CSV or clippings file, use Import in Settings.',
  backupTooNew:
    'This backup was made by a newer version of Hushleaf. Update the app to restore it.',
  backupTruncated:
    'This backup is incomplete: its end is missing. Copy or download the file again.',
  backupEdited:
    'This backup was edited or damaged after it was saved. Use the original file or another backup.',
  backupInvalid:
    'Part of this backup can’t be read (line {{lineNumber, number}}). Use another backup.',
  backupInconsistent:
    'Some records in this backup are repeated, or belong to a book that’s missing from it. Use another backup.',
  backupRecordTooLarge: 'One of your notes is too long to back up. Shorten it and try again.',
  backupEmptyLibrary: 'There’s nothing to back up yet. Add a book first.',
  backupSessionActive: 'End your reading session first.',
  backupRestoreFailed:
    'The restore didn’t finish, and your library is unchanged. Check that your phone has free space and try again.',
  databaseStillUnavailable: 'Your library still won’t open.',
  cloudBackupNotFound: 'This backup is no longer in the cloud. Choose another one.',
  cloudStorageSignedOut:
    'You’re not signed in to your cloud account. Sign in from your phone’s settings.',
  cloudStorageConsentRequired: 'Hushleaf needs your permission to keep backups in Google Drive.',
  cloudStorageUnreachable:
    'Your cloud storage couldn’t be reached. Check your connection and try again.',
  cloudStorageFull: 'Your cloud storage is full. Free up some space there and try again.',
};
