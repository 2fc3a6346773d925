import { useEffect } from 'react';
import { useServices } from '@/contexts/services';

/** Deletes the temporary file at `uri` when `uri` changes or the component unmounts. */
export function useTemporaryFile(uri: string | null | undefined): void {
  const { media } = useServices();
  useEffect(() => (uri ? () => void media.deleteTemporaryFile(uri) : undefined), [media, uri]);
}
