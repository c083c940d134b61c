import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, View } from 'react-native';
import type { Photo } from '../../device/photos';
import { uploadFileStore } from '../../device/uploadFileStore';
import { createThemedStyles } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';

const ZOOM_FACTOR = 2;

async function loadPhoto(fileKey: string): Promise<Photo | null> {
  const uri = await uploadFileStore.getFileUri(fileKey);
  if (!uri) return null;
  return new Promise((resolve) =>
    Image.getSize(
      uri,
      (width, height) => resolve({ uri, width, height }),
      () => resolve(null),
    ),
  );
}

/** The scanned photo, which scrolls and zooms independently of the rows that are checked against it. */
export function PhotoPane({ fileKey, isBeside }: { fileKey: string; isBeside: boolean }) {
  const { t } = useTranslation('timing');
  const styles = useStyles();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [paneWidth, setPaneWidth] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);

  useEffect(() => {
    void loadPhoto(fileKey).then(setPhoto);
  }, [fileKey]);

  if (!photo) return null;
  const width = paneWidth * (isZoomed ? ZOOM_FACTOR : 1);
  return (
    <View style={[styles.pane, isBeside ? styles.beside : styles.above]}>
      <ScrollView tabIndex={0} onLayout={(event) => setPaneWidth(event.nativeEvent.layout.width)}>
        <ScrollView horizontal tabIndex={0}>
          <Image
            accessible
            accessibilityLabel={t('review.photo')}
            source={{ uri: photo.uri }}
            style={{ width, height: (width * photo.height) / photo.width }}
          />
        </ScrollView>
      </ScrollView>
      <IconButton
        icon={isZoomed ? 'contract-outline' : 'expand-outline'}
        label={t(isZoomed ? 'review.zoomOut' : 'review.zoomIn')}
        onPress={() => setIsZoomed(!isZoomed)}
        style={styles.zoomButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  pane: {
    marginLeft: space.xl,
    marginBottom: space.md,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.well,
  },
  above: { maxHeight: '30%', marginRight: space.xl },
  beside: { flex: 1.3 },
  zoomButton: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
}));
