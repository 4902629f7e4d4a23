import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { countReplacedListings, previewImport } from '../api/stock';
import { useHttpClient } from './useHttpClient';

/**
 * A mutation that uploads a picked file, with `progress` from 0 to 1 and
 * `cancelUpload`. Unmounting cancels it too.
 */
export function useImportPreview() {
  const httpClient = useHttpClient();
  const controllerRef = useRef(null);
  const [progress, setProgress] = useState(0);

  const mutation = useMutation({
    mutationFn(file) {
      controllerRef.current = new AbortController();
      setProgress(0);
      return previewImport(httpClient, file, {
        signal: controllerRef.current.signal,
        onUploadProgress: event => setProgress(event.progress ?? 0),
      });
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelUpload() {
    controllerRef.current?.abort();
    mutation.reset();
  }

  return { ...mutation, progress, cancelUpload };
}

/** The mutation takes medicine IDs, and counts the listings that they would replace. */
export function useReplacePreview() {
  const httpClient = useHttpClient();
  return useMutation({
    mutationFn: medicineIds => countReplacedListings(httpClient, medicineIds),
  });
}
