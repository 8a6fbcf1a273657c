import { StyleSheet } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';

export function Divider({ style }) {
  return <PaperDivider style={[styles.divider, style]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1 },
});
