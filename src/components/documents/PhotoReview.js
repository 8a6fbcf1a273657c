import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { useUploadDocument } from '../../hooks/useDocuments';
import { useScreenExit } from '../../hooks/useScreenExit';
import { colors } from '../../styles/tokens';
import { getErrorMessage } from '../../utils/errorMessages';
import { showToast } from '../../utils/toast';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { PhotoFrame } from './PhotoFrame';

/** Shows `photo` and uploads it. After a failure the photo stays, to be sent again. */
export function PhotoReview({ title, kind, photo, onRetake }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closeScreen } = useScreenExit();
  const { upload, progress } = useUploadDocument({
    kind,
    photo,
    onSuccess() {
      showToast(t('documents.review.sent'));
      closeScreen();
    },
    onError(error) {
      // The banner below shows the error while the driver is still on this screen.
      if (navigation.isFocused()) return;
      showToast(t('documents.review.notSent', { title, reason: getErrorMessage(error) }), 'error');
    },
  });
  const percent = Math.round(progress * 100);

  const footer = (
    <>
      <Button
        label={
          upload.isPending ? t('documents.review.sending', { percent }) : t('documents.review.send')
        }
        isLoading={upload.isPending}
        onPress={() => upload.mutate()}
      />
      <Button
        variant="text"
        label={t('documents.review.retake')}
        isDisabled={upload.isPending}
        onPress={onRetake}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      {upload.isError ? <Banner tone="error" message={getErrorMessage(upload.error)} /> : null}
      <PhotoFrame caption={t('documents.review.guide')}>
        <Image
          accessible
          aria-label={t('documents.review.photo')}
          source={{ uri: photo.uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
        {upload.isPending ? <View style={[styles.progress, { width: `${percent}%` }]} /> : null}
      </PhotoFrame>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { position: 'absolute', bottom: 0, height: 6, backgroundColor: colors.primaryLight },
});
