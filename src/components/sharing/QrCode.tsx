import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { palettes } from '../../theme/palettes';
import { radius } from '../../theme/tokens';

const SIDE_LENGTH = 216;
const QUIET_ZONE_MODULES = 4;

function buildModulePath(modules: boolean[][]): string {
  return modules.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
}

/** Dark on white in both themes, because some scanners cannot read an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }) {
  const { data, size } = useMemo(() => encode(text, { ecc: 'M', border: QUIET_ZONE_MODULES }), [text]);
  return (
    <View role="img" accessible aria-label={label} style={styles.frame}>
      <Svg width={SIDE_LENGTH} height={SIDE_LENGTH} viewBox={`0 0 ${size} ${size}`}>
        <Path d={buildModulePath(data)} fill={palettes.light.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: radius.cell, backgroundColor: palettes.light.card },
});
