import { REPORT_MAX_PHOTO_COUNT } from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Banner } from '../../../../components/Banner';
import { ErrorBanner } from '../../../../components/ErrorBanner';
import { Field } from '../../../../components/Field';
import { Icon } from '../../../../components/Icon';
import { PhotoStrip, THUMBNAIL_SIZE } from '../../../../components/PhotoStrip';
import { Touchable } from '../../../../components/Touchable';
import { BRAND_COLORS, RADII, SIZES, SPACING } from '../../../../constants/theme';
import { useDependencies } from '../../../../context/DependenciesContext';
import { useColors } from '../../../../context/ThemeContext';
import { useCanUploadMedia } from '../../../../hooks/useCapabilities';

function AddPhotoTile({ source, icon, isBusy, onPress }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Touchable
      aria-label={t(`reportForm.photos.${source}Label`)}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.addTile, { borderColor: colors.borderStrong }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name={icon} size="lg" color="primary" />
      )}
      <AppText variant="badge" color="primary">
        {t(`reportForm.photos.${source}`)}
      </AppText>
    </Touchable>
  );
}

/** `photos` is the result of `useReportPhotos`. */
export function PhotosField({ photos }) {
  const { t } = useTranslation();
  const { files } = useDependencies().device;
  if (!useCanUploadMedia())
    return (
      <Banner tone="neutral" icon="image-outline" message={t('reportForm.photos.unavailable')} />
    );

  const renderRemoveButton = (index) => (
    <Touchable
      aria-label={t('reportForm.photos.remove', { position: index + 1 })}
      onPress={() => photos.removePhoto(photos.photoNames[index])}
      style={styles.removeTarget}
    >
      <View style={styles.removeIcon}>
        <Icon name="close" size="xs" color={BRAND_COLORS.white} />
      </View>
    </Touchable>
  );

  return (
    <Field
      label={t('reportForm.photos.label')}
      labelNote={t('reportForm.photos.note', { maxCount: REPORT_MAX_PHOTO_COUNT })}
    >
      <PhotoStrip
        uris={photos.photoNames.map((name) => files.getFileUri(name))}
        renderOverlay={renderRemoveButton}
      >
        {photos.canAddPhoto && (
          <>
            <AddPhotoTile
              source="camera"
              icon="camera-outline"
              isBusy={photos.isAdding}
              onPress={photos.addFromCamera}
            />
            <AddPhotoTile
              source="gallery"
              icon="images-outline"
              isBusy={photos.isAdding}
              onPress={photos.addFromGallery}
            />
          </>
        )}
      </PhotoStrip>
      <ErrorBanner error={photos.error} />
    </Field>
  );
}

const styles = StyleSheet.create({
  addTile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  removeTarget: {
    position: 'absolute',
    top: -SPACING.md,
    right: -SPACING.md,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    paddingTop: SPACING.lg,
    paddingRight: SPACING.lg,
    alignItems: 'flex-end',
  },
  removeIcon: { padding: SPACING.xs, borderRadius: RADII.pill, backgroundColor: BRAND_COLORS.dark },
});
