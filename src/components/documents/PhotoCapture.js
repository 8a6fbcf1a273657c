import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdapters } from '../../hooks/useAdapters';
import { usePermissions } from '../../hooks/usePermissions';
import { reportError } from '../../services/errorReporting';
import { resolvePermission } from '../../services/permissions';
import { showToast } from '../../utils/toast';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { FrameCorners } from './FrameCorners';
import { PhotoFrame } from './PhotoFrame';

/** Takes a photo, or falls back to the library when the camera is denied or fails to start. */
export function PhotoCapture({ title, guide, onPhoto }) {
  const { t } = useTranslation();
  const { camera } = useAdapters();
  const permissions = usePermissions();
  const previewRef = useRef(null);
  const [previewState, setPreviewState] = useState('starting');
  const isAllowed = permissions.camera === 'granted';
  const hasCamera = isAllowed && previewState !== 'failed';

  async function receivePhoto(photoPromise) {
    try {
      onPhoto(await photoPromise);
    } catch (error) {
      reportError(error);
      showToast(t('documents.capture.failed'), 'error');
    }
  }

  const footer = (
    <>
      {hasCamera ? (
        <Button
          icon="camera"
          label={t('documents.capture.takePhoto')}
          isDisabled={previewState !== 'ready'}
          onPress={() => receivePhoto(previewRef.current.takePhoto())}
        />
      ) : null}
      <Button
        variant={hasCamera ? 'text' : 'primary'}
        icon="images-outline"
        label={t('documents.capture.chooseFromLibrary')}
        onPress={() => receivePhoto(camera.pickPhoto())}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      {hasCamera ? (
        <PhotoFrame caption={`${guide}. ${t('documents.capture.guide')}`}>
          <camera.Preview
            ref={previewRef}
            onReady={() => setPreviewState('ready')}
            onError={() => setPreviewState('failed')}
            style={StyleSheet.absoluteFill}
          />
          <FrameCorners />
        </PhotoFrame>
      ) : (
        <EmptyState
          icon="camera"
          tone="neutral"
          title={t(isAllowed ? 'documents.capture.cameraFailed' : 'documents.capture.cameraDenied')}
          message={t('documents.capture.useLibrary')}
          actionLabel={t(
            permissions.camera === 'denied' ? 'common.openSettings' : 'permissions.camera.allow',
          )}
          onAction={isAllowed ? undefined : () => resolvePermission('camera')}
        />
      )}
    </Screen>
  );
}
