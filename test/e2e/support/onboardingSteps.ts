/** Goes from the first onboarding page to the backup page. */
export async function answerAnalyticsConsent(app, { isAnalyticsAllowed = false } = {}) {
  await app.pressButton('Skip');
  await app.pressButton(isAnalyticsAllowed ? 'Yes, share' : 'No, thanks');
}

/** Goes from the first onboarding page to the Library, without restoring a backup. */
export async function completeOnboarding(app, options = {}) {
  await answerAnalyticsConsent(app, options);
  await app.pressButton(/^(Go to my library|Continue without restoring)$/);
  await app.getByRole('heading', 'Library').waitFor();
}
