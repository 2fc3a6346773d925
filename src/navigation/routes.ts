import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Shelf } from '@/domain/books/book';

export type TabParamList = { Library: undefined; Stats: undefined };

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Without `shelf`, searches the whole library. */
  Shelf: { shelf?: Shelf; tag?: string };
  AddBook: { query?: string } | undefined;
  ScanBarcode: undefined;
  ManualEntry: { isbn13?: string; title?: string };
  /** `isDuplicate` means that the reader tried to add this book again. */
  Book: { bookId: string; isDuplicate?: boolean };
  EditBook: { bookId: string };
  Read: { readId: string };
  SessionSetup: { bookId: string };
  ActiveSession: undefined;
  Notes: { bookId?: string };
  NoteEditor: { bookId: string; noteId?: string };
  QuoteEditor: { bookId: string; quoteId?: string };
  QuoteScan: { bookId: string };
  AskNotes: { bookId?: string };
  Trends: undefined;
  /** Without `year`, lists all time. */
  FinishedBooks: { year?: number; tag?: string };
  ShareComposer: { year: number };
  Paywall: undefined;
  Subscription: undefined;
  ShelfBackground: undefined;
  Import: undefined;
  Settings: undefined;
  Restore: { source: 'file' | 'cloud' };
  Privacy: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
