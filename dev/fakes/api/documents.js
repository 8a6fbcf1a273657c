export function buildDocument(overrides) {
  return {
    id: 'document-1',
    driverId: 'driver-1',
    kind: 'licence',
    status: 'pending',
    uploadedAt: '2027-03-02T13:00:00+11:00',
    rejectionReason: null,
    ...overrides,
  };
}

export function createDocumentsState() {
  return { documents: [] };
}

export const documentsHandlers = {
  'GET /me/documents': ({ state }) => ({ items: state.documents, nextCursor: null }),
  'PUT /me/documents/{kind}': ({ state, params: { kind } }) => {
    const document = buildDocument({ kind });
    state.documents = [...state.documents.filter((other) => other.kind !== kind), document];
    return document;
  },
};
