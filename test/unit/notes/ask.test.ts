import { answerRequestSchema } from '@hushleaf/contract/answers';
import fc from 'fast-check';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { toAnswerRequest } from '@/domain/ask/selectedNotes';
import { DAY_MS } from '@/domain/localDate';
import { appSettings } from '@/domain/settings';
import { ask as messages } from '@/i18n/en/ask';
import { selectNotes } from '@/services/ask/selectNotes';
import { createLibraryBuilder } from '../../../dev/sample/libraryBuilder';
import { createTestApp } from '../../support/testApp';

/** [title, author, note texts by ID] */
const LIBRARY = [
  [
    'Jane Eyre',
    'Charlotte Brontë',
    {
      bird: 'I am no bird: I am a free human being with an independent will.',
      money: 'She only goes back once she has her own money.',
      rochester: 'Rochester reads very differently at forty.',
    },
  ],
  [
    'Persuasion',
    'Jane Austen',
    { married: 'Anne married for love, not money.', letter: 'That letter!' },
  ],
  [
    'Walden',
    'Henry David Thoreau',
    {
      laundry: 'Independence, with laundry done at home.',
      lonely: 'He is never lonely in the warm cabin.',
    },
  ],
  [
    'The Great Gatsby (Penguin Classics)',
    'F. Scott Fitzgerald',
    { funeral: 'No friends came when he died.' },
  ],
  ['It', 'Stephen King', { clown: 'The children use persuasion, then war.' }],
  ['こころ', '夏目漱石', { sensei: '先生の孤独が深い。', ego: 'エゴイズムとiPhoneの時代' }],
  ['活着', '余华', { fugui: '福贵对家人的爱让他承受苦难。' }],
  ['채식주의자', '한강', { violence: '폭력을 거부하는 이야기' }],
  ['Идиот', 'Фёдор Достоевский', { beauty: 'Красота спасёт мир.' }],
  ['L’Étranger', 'Albert Camus', { absurd: 'Il accepte l’absurde.' }],
  ['النبي', 'جبران', { liberty: 'الحُرية مسؤولية' }],
];
const approveAllNotes = async (notes) => notes;

async function createAskApp(library = LIBRARY) {
  const app = await createTestApp();
  const builder = createLibraryBuilder();
  for (const [title, author, notes] of library) {
    const book = builder.addBook({ id: title, title, authors: [author] });
    for (const [id, text] of Object.entries(notes)) builder.addNote(book, text, { id });
  }
  await app.seedLibrary(builder.records);
  return {
    ...app,
    requestSpy: vi.spyOn(app.device.api, 'requestAnswer'),
    select: (request) => app.database.read((executor) => selectNotes(executor, request)),
    enableCloud: (isEnabled = true) =>
      app.services.settings.setValue(appSettings.cloudAiEnabled, isEnabled),
    askQuestion: (question = 'What about money?', requestConsent = approveAllNotes) =>
      app.services.ask.askQuestion({ question }, requestConsent),
  };
}

const listIds = (notes) => notes.map(({ id }) => id);
const createNotes = (prefix, count, text) =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => [`${prefix}${index}`, text]));

describe('note selection', () => {
  let app;
  beforeAll(async () => void (app = await createAskApp()));

  test.each([
    ['What did I note about independence?', ['bird', 'laundry']],
    ['WHAT DID I SAY ABOUT MARRIAGE', ['married']],
    ['Anything on loneliness?', ['lonely']],
    ['thoughts on death', ['funeral']],
    ['Did I write about friendship or childhood?', ['clown', 'funeral']],
    ['What about war?', ['clown']],
    ['What is Rochester’s appeal?', ['rochester']],
    ['What did I say about money in Jane Eyre?', ['money']],
    ['summarise jane eyre', ['bird', 'money', 'rochester']],
    ['What does Austen say about money?', ['married']],
    ["What did I think of Bronte's book?", ['bird', 'money', 'rochester']],
    ['Compare Walden and Gatsby', ['funeral', 'laundry', 'lonely']],
    ['what did i make of thoreau', ['laundry', 'lonely']],
    ['What did I think of It?', ['clown']],
    ['Is it about money?', ['married', 'money']],
    ['What did I note about persuasion?', ['clown', 'letter', 'married']],
    ['孤独について何を書きましたか？', ['sensei']],
    ['エゴイズムとは？', ['ego']],
    ['What about the iPhone?', ['ego']],
    ['こころのメモをまとめて', ['ego', 'sensei']],
    ['关于爱我写了什么？', ['fugui']],
    ['폭력에 대해 뭐라고 썼지?', ['violence']],
    ['Что я писал о красоте?', ['beauty']],
    ['Qu’ai-je écrit sur un monde absurde ?', ['absurd']],
    ['ماذا كتبت عن حرية؟', ['liberty']],
    ['What did I note about quantum physics?', []],
    ['Did I mention whales in Walden?', []],
    ['Summarise my notes on whales', []],
    ['Summarise my notes on Walden in three bullet points', ['laundry', 'lonely']],
    ['How did my view of Jane Eyre change over time?', ['bird', 'money', 'rochester']],
    ['Why does Jane go back to Rochester?', ['money', 'rochester']],
    ['宇宙について何を書きましたか？', []],
  ])('%s', async (question, expectedIds) => {
    expect(listIds(await app.select({ question })).sort()).toEqual(expectedIds);
  });

  test.each([
    ...Object.values(messages.bookSuggestions),
    ...Object.values(messages.librarySuggestions),
    'What are my key takeaways so far?',
    '总结我的笔记',
  ])('"%s" selects an overview within the scope', async (question) => {
    expect(await app.select({ question })).toHaveLength(12);
    expect(listIds(await app.select({ question, bookId: 'Walden' }))).toEqual([
      'lonely',
      'laundry',
    ]);
  });

  describe('everyday phrasing', () => {
    let select;
    beforeAll(async () => {
      ({ select } = await createAskApp([
        [
          'Why We Sleep',
          'Matthew Walker',
          { slept: 'I slept badly, and I know why.', coffee: 'No coffee.' },
        ],
        [
          'Educated',
          'Tara Westover',
          { cried: 'I cried in chapter 3.', losses: 'Losses cloud decisions.' },
        ],
        ['Good Omens', 'Terry Pratchett', { colour: 'A good use of colour.' }],
        [
          'The Help',
          'Kathryn Stockett',
          { hope: 'Hope takes time.', apology: 'Nobody apologises.' },
        ],
      ]));
    });

    test.each(
      [
        ['Which book made me cry?', ['cried']],
        ['How do people decide?', ['losses']],
        ['What did Westover say about loss aversion?', ['losses']],
        ['Did I mention color or apologizing?', ['apology', 'colour']],
        ['What happened in part three?', ['cried']],
        ['How can I sleep better?', ['coffee', 'slept']],
        ['What did I note about education?', ['cried', 'losses']],
        ['What did I note about time?', ['hope']],
        ['How many times was it hopeless?', ['hope']],
        ['Omens of hope?', ['colour', 'hope']],
        ['Help me remember the coffee rule', ['coffee']],
        ['Compare hope in The Help and Good Omens', ['apology', 'colour', 'hope']],
        ['Is there a good recipe for bread?', []],
        ['What do I know about black holes?', []],
        ['summarise dune', []],
        ['Summarise my Dune notes', []],
        ['Was it convincing?', ['coffee', 'slept'], 'Why We Sleep'],
        ['Who is Shawn?', [], 'Why We Sleep'],
        ['quasars', [], 'Why We Sleep'],
      ].map(([question, expectedIds, bookId]) => ({ question, expectedIds, bookId })),
    )('$question', async ({ expectedIds, ...request }) => {
      expect(listIds(await select(request)).sort()).toEqual(expectedIds);
    });
  });

  test('a comparison covers both books when one has all the matches', async () => {
    const { select } = await createAskApp([
      ['Emma', 'Jane Austen', createNotes('emma', 20, 'Money')],
      ['Walden', 'Henry David Thoreau', createNotes('walden', 20, 'Beans')],
    ]);
    const notes = await select({ question: 'Compare money in Emma and Walden' });
    expect(new Set(notes.map(({ bookId }) => bookId))).toEqual(new Set(['Emma', 'Walden']));
  });

  test('any text is a valid question', () =>
    fc.assert(
      fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 60 }), async (text) => {
        expect(listIds(await app.select({ question: `${text} laundry` }))).toContain('laundry');
      }),
      { seed: 7, numRuns: 30 },
    ));

  test('a rare word outranks a common one, and an overview spans a whole book', async () => {
    const { select } = await createAskApp([
      ['Moby-Dick', 'Herman Melville', { rare: 'Ambergris', ...createNotes('', 120, 'The whale') }],
    ]);
    expect(listIds(await select({ question: 'whales and ambergris' }))).toEqual(['rare']);
    expect(listIds(await select({ question: 'Summarise my notes' })).join()).toBe(
      'rare,109,99,89,79,69,59,49,39,29,19,9',
    );
  });

  test('a long note is cut to its relevant part, within the request limits', async () => {
    const filler = 'Nothing happens here. '.repeat(500);
    const { select } = await createAskApp([
      ['T'.repeat(400), 'A', { long: `${filler}The lighthouse is lit. ${filler}` }],
    ]);
    const request = toAnswerRequest('lighthouses', await select({ question: 'lighthouses' }));
    expect(answerRequestSchema.parse(request)).toEqual(request);
    expect(request.notes[0].text).toContain('The lighthouse is lit.');
  });
});

describe('cloud answers', () => {
  test('nothing is sent without the toggle, a relevant note and consent', async () => {
    const app = await createAskApp();
    await expect(app.askQuestion()).rejects.toMatchObject({ code: 'cloudAiOff' });
    await app.enableCloud();
    await expect(app.askQuestion('Quasars?')).rejects.toMatchObject({ code: 'noRelevantNotes' });
    expect(await app.askQuestion(undefined, async () => [])).toBeNull();
    await expect(
      app.askQuestion(undefined, (notes) => app.enableCloud(false).then(() => notes)),
    ).rejects.toMatchObject({ code: 'cloudAiOff' });
    expect(app.requestSpy).not.toHaveBeenCalled();
  });

  test('only answers count, Pro raises the limit, and the count resets with the UTC month', async () => {
    const app = await createAskApp();
    const { getCloudUsage } = app.services.ask;
    await app.enableCloud();
    for (const mode of ['offline', 'rateLimited']) {
      app.device.network.state.setState({ mode });
      await expect(app.askQuestion()).rejects.toMatchObject({ code: mode });
    }
    expect(await getCloudUsage()).toEqual({ remaining: 5, limit: 5, resetsAt: Date.UTC(2026, 6) });
    app.device.network.state.setState(app.device.network.state.getInitialState());
    for (let index = 0; index < 5; index++) await app.askQuestion();
    app.requestSpy.mockClear();
    await expect(app.askQuestion()).rejects.toMatchObject({ code: 'monthlyLimitReached' });
    expect(app.requestSpy).not.toHaveBeenCalled();
    await app.setProAccess(true);
    expect(await getCloudUsage()).toMatchObject({ remaining: 95 });
    app.device.clock.advanceTime(17 * DAY_MS);
    expect(await getCloudUsage()).toMatchObject({ remaining: 100, resetsAt: Date.UTC(2026, 7) });
  });
});

describe('on-device answers', () => {
  test.each([4096, 2000])('long notes fit a context of %i tokens', async (contextTokenCount) => {
    const app = await createAskApp([
      ['こころ', '夏目漱石', createNotes('note', 12, `${'長い話。'.repeat(400)}孤独だ。`)],
    ]);
    app.device.onDeviceAi.state.setState({ availability: 'available', contextTokenCount });
    const answer = await app.askQuestion('孤独');
    expect(answer.provider).toBe('onDevice');
    expect(answer.sources[0].text).toContain('孤独');
  });

  test('a failure never falls back to the cloud', async () => {
    const app = await createAskApp();
    await app.enableCloud();
    app.device.onDeviceAi.state.setState({ availability: 'available', failure: 'refused' });
    await expect(app.askQuestion()).rejects.toMatchObject({ code: 'onDeviceAiRefused' });
    expect(app.requestSpy).not.toHaveBeenCalled();
  });
});
