/** The phone's clock starts here, so that no test depends on the date or runs across midnight. */
export const START_TIME = Date.parse('2026-06-15T12:00:00Z');

/** Drives the dev entry in a Playwright page. Browser tests and benchmarks share it. */
export function createAppDriver(page, { appUrl, apiUrl }) {
  const screen = page.getByTestId('app');
  const panel = page.getByRole('complementary', { name: 'Simulator' });
  const getByRole = (role, name) => screen.getByRole(role, { name, exact: true });
  const pressPanelButton = (name) => panel.getByRole('button', { name, exact: true }).click();
  const selectPanelOption = (name, value) =>
    panel.getByRole('combobox', { name }).selectOption(value);
  const runSql = (statement) =>
    page.evaluate((text) => globalThis.hushleaf.runSql(text), statement);
  const waitForLaunch = () => screen.getByRole('button').first().waitFor();
  const seedLibrary = (records) =>
    page.evaluate(
      (json) => globalThis.hushleaf.seedLibrary(JSON.parse(json)),
      JSON.stringify(records),
    );

  /** Presses a panel button that reloads the page. */
  async function pressReloadingButton(name) {
    await Promise.all([page.waitForEvent('load'), pressPanelButton(name)]);
  }

  return {
    page,
    /** The app's own screens and sheets. */
    screen,
    /** The app, the home screen and system dialogs. */
    phone: page.getByTestId('phone'),
    panel,
    getByRole,
    /** Matches visible text only, because screens lower in the stack stay mounted. */
    getByText: (text) => screen.getByText(text).filter({ visible: true }),
    pressButton: (name) => getByRole('button', name).click(),
    pressPanelButton,
    pressReloadingButton,
    runSql,
    seedLibrary,
    selectPanelOption,

    /** Launches a fresh install, stores `records` and follows a link to `path`. */
    async launchApp({ records, path, isOnboardingDone = true, now = START_TIME } = {}) {
      await page.addInitScript(
        (options) => {
          globalThis.hushleafApiUrl = options.apiUrl;
          if (!location.protocol.startsWith('http') || sessionStorage.getItem('isPrepared')) return;
          sessionStorage.setItem('isPrepared', 'true');
          localStorage.setItem(
            'account:clock',
            JSON.stringify({ wallOffsetMs: options.now - Date.now() }),
          );
          localStorage.setItem(
            'preferences',
            JSON.stringify({ state: { isOnboardingDone: options.isOnboardingDone }, version: 0 }),
          );
        },
        { apiUrl, isOnboardingDone, now },
      );
      await page.goto(appUrl);
      await waitForLaunch();
      if (records) await seedLibrary(records);
      if (path) await this.openLink(path);
    },

    openLink: (path) => page.evaluate((linkPath) => globalThis.hushleaf.openApp(linkPath), path),
    async reloadApp() {
      await page.reload();
      await waitForLaunch();
    },
    killApp: () => pressReloadingButton('Kill Hushleaf'),
    async reopenApp() {
      await pressPanelButton('Open Hushleaf');
      await waitForLaunch();
    },
    advanceTime: (durationMs) =>
      page.evaluate(
        (duration) => globalThis.hushleaf.device.clock.advanceTime(duration),
        durationMs,
      ),
    setNetwork: (mode) => selectPanelOption('Network', mode),
    /** `source` is a table name, optionally followed by a WHERE clause. */
    countRows: async (source) => (await runSql(`select count(*) from ${source}`))[0][0],

    /** Presses the button `name` and resolves to the download that it starts. */
    async downloadFile(name) {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        getByRole('button', name).click(),
      ]);
      return download;
    },

    /** Clicks the locator `control` and passes `file` to the file chooser that it opens. */
    async chooseFile(control, file) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
      await chooser.setFiles(file);
    },
  };
}
