import { createLibraryBuilder } from '../../dev/sample/libraryBuilder';
import { expect, test } from './support/fixtures';

const QUESTION = 'What did I note about independence?';

/** Opens Ask My Notes and returns the list that records every request but those for the app's assets. */
async function launchAsk(app) {
  const requests = [];
  app.page.on('request', (request) => {
    const url = request.url();
    const isAsset = url.startsWith(process.env.E2E_APP_URL) && request.method() === 'GET';
    if (url.startsWith('http') && !isAsset) requests.push(request);
  });
  const builder = createLibraryBuilder();
  const book = builder.addBook({ title: 'Jane Eyre' });
  builder.addQuote(book, 'I am a free human being with an independent will.');
  builder.addNote(book, 'Private: my own independence came late.');
  for (let index = 0; index < 8; index++) builder.addNote(book, `Chapter ${index} is slow.`);
  builder.addNote(book, 'Rochester reads differently at forty.');
  builder.addNote(builder.addBook({ title: 'Walden' }), 'Independence, with laundry done at home.');
  await app.launchApp({ records: builder.records, path: '/ask' });
  return requests;
}

async function askQuestion(app, question = QUESTION) {
  await app.getByRole('textbox', 'Your question').fill(question);
  await app.pressButton('Ask');
}

test('acceptance check 8: with cloud AI off nothing is sent, and on-device AI needs no request', async ({
  app,
}) => {
  const requests = await launchAsk(app);
  await askQuestion(app);
  await expect(app.screen.getByRole('alert')).toContainText('Cloud AI is off');

  await app.panel.getByRole('checkbox', { name: 'On-device AI available' }).check();
  await askQuestion(app, 'What do I make of Rochester?');
  await expect(app.getByText('Answered on this phone')).toBeVisible();
  await app.screen.getByRole('button', { name: 'Jane Eyre · note' }).click();
  await expect(app.getByRole('textbox', 'Note')).toHaveValue(
    'Rochester reads differently at forty.',
  );
  expect(requests.map((request) => request.url())).toEqual([]);
});

test('Cancel sends nothing, and the request holds exactly what the consent sheet listed', async ({
  app,
}) => {
  const requests = await launchAsk(app);
  await askQuestion(app);
  await app.pressButton('Turn on cloud AI');
  await expect(app.getByRole('dialog', 'Send 3 notes to cloud AI?')).toBeVisible();
  await app.pressButton('Cancel');
  await expect(app.getByText('Nothing was sent.')).toBeVisible();
  await askQuestion(app, 'What about quasars?');
  await expect(app.getByText('None of your notes mentions that')).toBeVisible();
  expect(requests).toHaveLength(0);

  await askQuestion(app);
  await app.screen.getByRole('checkbox', { name: 'Private' }).click();
  const listedNotes = await app
    .getByRole('dialog', 'Send 2 notes to cloud AI?')
    .getByRole('checkbox', { checked: true })
    .allInnerTexts();
  await app.pressButton('Send and ask');
  await expect(app.getByText('Answered by cloud AI')).toBeVisible();
  await expect(app.getByText(/^4 of 5 cloud answers left this month · resets/)).toBeVisible();

  expect(listedNotes).toHaveLength(2);
  expect(requests.map((request) => request.postDataJSON())).toEqual([
    {
      question: QUESTION,
      notes: listedNotes.map((rowText, index) => {
        const [, bookTitle, text] = /(.+) · \w+\n(.+)$/.exec(rowText);
        return { id: String(index), bookTitle, text };
      }),
    },
  ]);
});

test('acceptance check 9: the sixth cloud question of a month shows the limit', async ({ app }) => {
  app.allowConsoleError(/429/);
  const requests = await launchAsk(app);
  await app.pressButton('Summarise my recent notes');
  await app.pressButton('Turn on cloud AI');
  await expect(app.getByText('Scroll to check all 12 notes')).toBeVisible();
  for (let answerCount = 1; answerCount <= 5; answerCount++) {
    await app.pressButton('Send and ask');
    await expect(app.getByText('Answered by cloud AI')).toHaveCount(answerCount);
    await askQuestion(app);
  }
  await expect(app.getByText('You’ve used all your cloud answers for this month.')).toBeVisible();
  await expect(app.getByRole('button', 'Get 100 a month with Pro')).toBeVisible();
  expect(requests).toHaveLength(5);

  // The server's count decides when the app has lost its own.
  await app.runSql("DELETE FROM settings WHERE key = 'cloudAnswerUsage'");
  await askQuestion(app);
  await app.pressButton('Send and ask');
  await expect(app.getByText('Monthly limit reached')).toHaveCount(2);
  await expect(app.getByText(/^0 of 5 cloud answers left this month · resets/)).toBeVisible();
});
