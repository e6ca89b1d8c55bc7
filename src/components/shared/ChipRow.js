import { ScrollView, StyleSheet } from 'react-native';

import spacing from '../../styles/spacing';

const ChipRow = ({ children }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.row}
    contentContainerStyle={styles.chips}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.small, paddingHorizontal: spacing.large, paddingVertical: spacing.tiny },
});

export default ChipRow;
