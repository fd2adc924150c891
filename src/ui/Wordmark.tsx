import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpotPicture } from './SpotPicture';
import { Text } from './Text';

const LOGO_SIZE_RATIO = 1.35;

export function Wordmark({ fontSize }: { fontSize: number }): ReactNode {
  return (
    <View style={styles.row}>
      <SpotPicture name="logo" size={fontSize * LOGO_SIZE_RATIO} />
      <Text role="heading" variant="display" fontSize={fontSize} allowFontScaling={false}>
        Lullaleaf
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
