import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoCapture } from '../components/documents/PhotoCapture';
import { PhotoReview } from '../components/documents/PhotoReview';
import { useAdapters } from '../hooks/useAdapters';
import { reportError } from '../services/errorReporting';
import { showToast } from '../utils/toast';

export function DocumentPhotoScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { camera } = useAdapters();
  const [photo, setPhoto] = useState(null);
  const { kind } = route.params;
  const title = t(`documents.kinds.${kind}.title`);

  // An identity document must not stay in the app's cache, whether it was sent or abandoned.
  useEffect(() => {
    if (!photo) return undefined;
    return () => {
      camera.deletePhoto(photo).catch(reportError);
    };
  }, [camera, photo]);

  function handleSent() {
    showToast(t('documents.review.sent'));
    navigation.goBack();
  }

  return photo ? (
    <PhotoReview
      title={title}
      kind={kind}
      photo={photo}
      onRetake={() => setPhoto(null)}
      onSent={handleSent}
    />
  ) : (
    <PhotoCapture title={title} guide={t(`documents.kinds.${kind}.guide`)} onPhoto={setPhoto} />
  );
}
