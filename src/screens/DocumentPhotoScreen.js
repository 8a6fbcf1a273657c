import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoCapture } from '../components/documents/PhotoCapture';
import { PhotoReview } from '../components/documents/PhotoReview';

export function DocumentPhotoScreen({ route }) {
  const { t } = useTranslation();
  const [photo, setPhoto] = useState(null);
  const { kind } = route.params;
  const title = t(`documents.kinds.${kind}.title`);

  return photo ? (
    <PhotoReview title={title} kind={kind} photo={photo} onRetake={() => setPhoto(null)} />
  ) : (
    <PhotoCapture title={title} guide={t(`documents.kinds.${kind}.guide`)} onPhoto={setPhoto} />
  );
}
