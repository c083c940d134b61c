import { dragCropCorner, moveCropBox, type CropBox, type CropCorner } from '@crossweight/core/timing/cropBox';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createThemedStyles } from '../../theme/themedStyles';
import { radius, targetSize } from '../../theme/tokens';

/** The frame extends this far beyond the photo, because Android delivers no touch outside a parent's bounds. */
export const CROP_MARGIN = targetSize.main / 2;

const CORNERS: CropCorner[] = [
  { vertical: 'top', horizontal: 'left' },
  { vertical: 'top', horizontal: 'right' },
  { vertical: 'bottom', horizontal: 'left' },
  { vertical: 'bottom', horizontal: 'right' },
];

interface CropFrameProps {
  /** The displayed size of the photo. */
  width: number;
  height: number;
  box: CropBox;
  onChange: (update: (box: CropBox) => CropBox) => void;
}

/** A free rectangle over a photo: drag a corner to resize it, or its inside to move it. */
export function CropFrame({ width, height, box, onChange }: CropFrameProps) {
  const styles = useStyles();
  const insets = {
    left: box.left * width,
    top: box.top * height,
    right: (1 - box.right) * width,
    bottom: (1 - box.bottom) * height,
  };

  function createDragGesture(corner?: CropCorner) {
    return Gesture.Pan()
      .minDistance(0)
      .runOnJS(true)
      .onChange(({ changeX, changeY }) => {
        const [deltaX, deltaY] = [changeX / width, changeY / height];
        onChange((current) =>
          corner ? dragCropCorner(current, corner, deltaX, deltaY) : moveCropBox(current, deltaX, deltaY),
        );
      });
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={styles.photoArea}>
        <View
          style={[
            styles.shade,
            {
              borderLeftWidth: insets.left,
              borderTopWidth: insets.top,
              borderRightWidth: insets.right,
              borderBottomWidth: insets.bottom,
            },
          ]}
        />
        <GestureDetector gesture={createDragGesture()}>
          <View style={[styles.outline, insets]} />
        </GestureDetector>
      </View>
      {CORNERS.map((corner) => {
        const name = `crop-${corner.vertical}-${corner.horizontal}`;
        return (
          <GestureDetector key={name} gesture={createDragGesture(corner)}>
            <View
              testID={name}
              style={[styles.handle, { left: box[corner.horizontal] * width, top: box[corner.vertical] * height }]}
            >
              <View style={styles.knob} />
            </View>
          </GestureDetector>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  photoArea: { flex: 1, margin: CROP_MARGIN },
  shade: { flex: 1, borderColor: palette.scrim },
  outline: { position: 'absolute', borderWidth: 2, borderColor: palette.accent },
  handle: {
    position: 'absolute',
    width: targetSize.main,
    height: targetSize.main,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  knob: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: palette.page,
    backgroundColor: palette.accent,
  },
}));
