export const countDeletedTemporaryFiles = (app) =>
  app.page.evaluate(() => globalThis.hushleaf.device.temporaryFiles.deletedUris.size);
