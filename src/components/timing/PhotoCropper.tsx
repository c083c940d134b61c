import { FULL_CROP_BOX, type CropBox } from '@crossweight/core/timing/cropBox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Photo } from '../../device/photos';
import { space } from '../../theme/tokens';
import { ActionBar } from '../common/ActionBar';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { Row } from '../common/Stack';
import { CROP_MARGIN, CropFrame } from './CropFrame';

interface PhotoCropperProps {
  photo: Photo;
  onRotate: () => Promise<void>;
  onConfirm: (box: CropBox) => Promise<void>;
}

export function PhotoCropper({ photo, onRotate, onConfirm }: PhotoCropperProps) {
  const { t } = useTranslation('timing');
  const [box, setBox] = useState(FULL_CROP_BOX);
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const [isPreparing, setIsPreparing] = useState(false);
  const scale = Math.min(
    (stage.width - 2 * CROP_MARGIN) / photo.width,
    (stage.height - 2 * CROP_MARGIN) / photo.height,
  );
  const size = { width: photo.width * scale, height: photo.height * scale };

  function handleConfirm() {
    setIsPreparing(true);
    return onConfirm(box).finally(() => setIsPreparing(false));
  }

  return (
    <>
      <AppText color="muted" style={styles.hint}>
        {t('crop.hint')}
      </AppText>
      <GestureHandlerRootView style={styles.stage} onLayout={(event) => setStage(event.nativeEvent.layout)}>
        {scale > 0 && (
          <View style={styles.canvas}>
            <Image accessible accessibilityLabel={t('crop.photo')} source={{ uri: photo.uri }} style={size} />
            <CropFrame {...size} box={box} onChange={setBox} />
          </View>
        )}
      </GestureHandlerRootView>
      <ActionBar>
        <Row>
          <PillButton
            variant="outline"
            icon="refresh-outline"
            label={t('crop.rotate')}
            disabled={isPreparing}
            onPress={onRotate}
          />
          <PillButton fillsRow label={t('upload.read')} isLoading={isPreparing} onPress={handleConfirm} />
        </Row>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.xl, textAlign: 'center' },
  // The margin keeps the handles clear of the system's back gesture at the screen's edges.
  stage: { flex: 1, marginHorizontal: space.md, alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute', padding: CROP_MARGIN },
});
