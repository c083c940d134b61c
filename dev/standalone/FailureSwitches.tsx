import { StyleSheet } from 'react-native';
import { IconButton } from '../../src/components/common/IconButton';
import { showActionMenu } from '../../src/stores/dialogStore';
import { palettes } from '../../src/theme/palettes';

const STAND_IN_NAMES = ['Accounts', 'Shared database', 'Media', 'Assistant'] as const;
type StandInName = (typeof STAND_IN_NAMES)[number];

const failingNames = new Set<StandInName>();

export function createFailureCheck(name: StandInName): () => boolean {
  return () => failingNames.has(name);
}

function showFailureMenu(): void {
  showActionMenu(
    'Stand-ins',
    STAND_IN_NAMES.map((name) =>
      failingNames.has(name)
        ? {
            label: `${name}: failing`,
            icon: 'close-circle',
            isDestructive: true,
            onPress: () => failingNames.delete(name),
          }
        : { label: `${name}: working`, icon: 'checkmark-circle-outline', onPress: () => failingNames.add(name) },
    ),
  );
}

/** A button at the screen's edge that switches each stand-in between working and failing. */
export function FailureSwitches() {
  return (
    <IconButton icon="flask-outline" label="Stand-ins" color="best" style={styles.button} onPress={showFailureMenu} />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: '42%', right: 0, backgroundColor: palettes.light.bestTint },
});
