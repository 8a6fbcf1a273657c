import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../styles/tokens';
import { Text } from '../Text';

/** The area that the camera's preview or a photo fills, with a `caption` under it. */
export function PhotoFrame({ caption, children }) {
  return (
    <>
      <View style={styles.frame}>{children}</View>
      <Text variant="secondary" isCentered>
        {caption}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 180,
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
