import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker } from '../documentPicker';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // No type filter: file providers report inconsistent MIME types for CSV and JSON.
    const asset = (await getDocumentAsync()).assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, byteCount: asset.size ?? 0 } : null;
  },
};
