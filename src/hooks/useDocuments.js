import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { fetchDocuments, uploadDocument } from '../services/documentsApi';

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

/** A mutation that takes a photo from the camera adapter, and its `progress` from 0 to 1. */
export function useUploadDocument(kind) {
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    mutationFn: (photo) => uploadDocument(kind, photo.file, setProgress),
    onMutate: () => setProgress(0),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
  return { upload, progress };
}
