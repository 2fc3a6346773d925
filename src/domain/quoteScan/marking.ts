import type { PageLayout } from './pageLayout';
import { composeQuoteText } from './quoteText';
import { createRange, mergeRanges, type WordRange } from './selection';

export interface QuoteContent {
  text: string;
  page: number | null;
}

export interface MarkedQuote extends QuoteContent {
  id: number;
  ranges: WordRange[];
}

export interface MarkingState {
  quotes: MarkedQuote[];
  /** The quote that the next mark extends. With null, the next mark starts a quote. */
  openQuoteId: number | null;
  /** The word that was tapped first, while the second tap is awaited. */
  anchorIndex: number | null;
  /** The state that undo restores. */
  previous: MarkingState | null;
}

export type MarkingAction =
  | { type: 'markRange'; range: WordRange }
  | { type: 'tapWord'; index: number }
  | { type: 'closeQuote' }
  | { type: 'editQuote'; id: number; content: QuoteContent }
  | { type: 'removeQuote'; id: number }
  | { type: 'removeSavedQuotes'; ids: number[] }
  | { type: 'undo' };

export const INITIAL_MARKING_STATE: MarkingState = {
  quotes: [],
  openQuoteId: null,
  anchorIndex: null,
  previous: null,
};

function applyUndoableChange(state: MarkingState, changes: Partial<MarkingState>): MarkingState {
  const previous = { ...state, anchorIndex: null };
  return { ...previous, ...changes, previous };
}

function updateQuote({ quotes }: MarkingState, id: number, changes: Partial<MarkedQuote>) {
  return quotes.map((quote) => (quote.id === id ? { ...quote, ...changes } : quote));
}

function markRange(layout: PageLayout, state: MarkingState, range: WordRange): MarkingState {
  const openQuote = state.quotes.find(({ id }) => id === state.openQuoteId);
  const ranges = mergeRanges([...(openQuote?.ranges ?? []), range]);
  const text = composeQuoteText(layout, ranges);
  if (text === openQuote?.text) return { ...state, anchorIndex: null };
  if (openQuote) {
    return applyUndoableChange(state, {
      quotes: updateQuote(state, openQuote.id, { ranges, text }),
    });
  }
  const lastQuote = state.quotes.at(-1);
  const id = (lastQuote?.id ?? 0) + 1;
  const page = lastQuote ? lastQuote.page : layout.pageNumber;
  return applyUndoableChange(state, {
    quotes: [...state.quotes, { id, ranges, text, page }],
    openQuoteId: id,
  });
}

export function reduceMarking(
  layout: PageLayout,
  state: MarkingState,
  action: MarkingAction,
): MarkingState {
  switch (action.type) {
    case 'markRange':
      return markRange(layout, state, action.range);
    case 'tapWord':
      return state.anchorIndex === null
        ? { ...state, anchorIndex: action.index }
        : markRange(layout, state, createRange(layout, state.anchorIndex, action.index));
    case 'closeQuote':
      return { ...state, openQuoteId: null, anchorIndex: null };
    case 'editQuote':
      // Closing the quote keeps a later mark from overwriting the correction.
      return applyUndoableChange(state, {
        quotes: updateQuote(state, action.id, action.content),
        openQuoteId: null,
      });
    case 'removeQuote':
      return applyUndoableChange(state, {
        quotes: state.quotes.filter(({ id }) => id !== action.id),
        openQuoteId: null,
      });
    case 'removeSavedQuotes':
      return {
        ...INITIAL_MARKING_STATE,
        quotes: state.quotes.filter(({ id }) => !action.ids.includes(id)),
      };
    case 'undo':
      return state.anchorIndex === null
        ? (state.previous ?? state)
        : { ...state, anchorIndex: null };
  }
}
