import { getBook } from '@/db/repositories/bookRepository';
import type { Dependencies } from '../serviceContext';

export function createBookService({ database }: Dependencies<'database'>) {
  return {
    getBook: (bookId: string) => database.read((executor) => getBook(executor, bookId)),
  };
}
