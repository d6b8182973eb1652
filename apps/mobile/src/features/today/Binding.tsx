import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { withOpacity } from '../../theme/color';
import { MATERIALS } from '../../theme/materials';

/** The dark bar that holds the sheets. It runs up behind the status bar. */
export function Binding(): ReactElement {
  const { top } = useSafeAreaInsets();
  const rivet = (
    <LinearGradient
      colors={[MATERIALS.brass, MATERIALS.brassShade]}
      start={[0.3, 0.15]}
      end={[0.8, 1]}
      style={styles.rivet}
    />
  );
  return (
    <View style={[styles.binding, { paddingTop: top, height: top + 24 }]}>
      {rivet}
      {rivet}
    </View>
  );
}

const styles = StyleSheet.create({
  binding: {
    zIndex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    backgroundColor: MATERIALS.binding,
    borderBottomWidth: 1,
    borderColor: MATERIALS.bindingEdge,
    boxShadow: `0 1px 4px ${withOpacity(MATERIALS.shadow, 0.45)}`,
  },
  rivet: { width: 9, height: 9, borderRadius: 5 },
});
