import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { fetchDocuments, uploadDocument } from '../services/api/documentsApi';
import { reportError } from '../services/errorReporting';
import { useAdapters } from './useAdapters';

const DOCUMENT_KINDS = ['licence', 'registration', 'insurance'];
const QUERY_KEY = ['documents'];

function listEveryKind({ items }) {
  return DOCUMENT_KINDS.map(
    (kind) => items.find((item) => item.kind === kind) ?? { kind, status: 'missing' },
  );
}

/** The query for one document of each kind. A kind with no upload has the status `missing`. */
export function useDocuments() {
  return useQuery({ queryKey: QUERY_KEY, queryFn: fetchDocuments, select: listEveryKind });
}

/**
 * The mutation that uploads `photo`, and its `progress` from 0 to 1. The upload continues after the
 * caller unmounts, and still calls `onSuccess` or `onError`. The photo's file is deleted afterwards.
 */
export function useUploadDocument({ kind, photo, onSuccess, onError }) {
  const { camera } = useAdapters();
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState(0);
  const requestRef = useRef(null);

  // An identity document must not stay in the app's cache, whether it was sent or abandoned.
  useEffect(() => {
    return () => {
      Promise.allSettled([requestRef.current])
        .then(() => camera.deletePhoto(photo))
        .catch(reportError);
    };
  }, [camera, photo]);

  const upload = useMutation({
    mutationFn() {
      setProgress(0);
      requestRef.current = uploadDocument(kind, photo.file, setProgress);
      return requestRef.current;
    },
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
      onSuccess();
    },
    onError,
  });
  return { upload, progress };
}
