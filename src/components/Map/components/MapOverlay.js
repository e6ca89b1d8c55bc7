import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

/** Floats controls over the top of a full-screen map, which still gets the touches between them. */
const MapOverlay = ({ children }) => (
  <SafeAreaView edges={['top', 'left', 'right']} style={styles.overlay}>
    {children}
  </SafeAreaView>
);

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});

export default MapOverlay;
