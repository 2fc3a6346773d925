import { ask, askErrors } from './ask';
import { backup, backupErrors } from './backup';
import { common, commonErrors } from './common';
import { imports, importsErrors } from './imports';
import { library } from './library';
import { notes, notesErrors } from './notes';
import { pro, proErrors } from './pro';
import { progress, progressErrors } from './progress';
import { quoteScan, quoteScanErrors } from './quoteScan';
import { reads, readsErrors } from './reads';
import { sessions, sessionsErrors } from './sessions';
import { settings } from './settings';
import { stats, statsErrors } from './stats';

/** The message of each `AppError` code. */
export const errorMessages = {
  ...askErrors,
  ...backupErrors,
  ...commonErrors,
  ...importsErrors,
  ...notesErrors,
  ...proErrors,
  ...progressErrors,
  ...quoteScanErrors,
  ...readsErrors,
  ...sessionsErrors,
  ...statsErrors,
};

export const messages = {
  ask,
  backup,
  common,
  imports,
  library,
  notes,
  pro,
  progress,
  quoteScan,
  reads,
  sessions,
  settings,
  stats,
  errors: errorMessages,
};
