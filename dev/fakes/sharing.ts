import { createStore } from 'zustand/vanilla';
import type { Sharing } from '@/platform/sharing';
import type { FakeContext } from './device';

/** Records each shared item as a named blob. The simulator downloads it. */
export function createFakeSharing({ files }: FakeContext) {
  const state = createStore<{ lastItem: { fileName: string; blob: Blob } | null }>(() => ({
    lastItem: null,
  }));
  const recordItem = (fileName: string, content: BlobPart, type: string) =>
    state.setState({ lastItem: { fileName, blob: new Blob([content], { type }) } });
  const sharing: Sharing = {
    shareFile: async (path, mimeType) =>
      recordItem(path.slice(path.lastIndexOf('/') + 1), files.getBlob(path), mimeType),
    shareText: async (text) => recordItem('shared.txt', text, 'text/plain'),
  };
  return { ...sharing, state };
}
