import { StyleSheet } from 'react-native';

import MutedText from './MutedText';
import layout from '../../styles/layout';
import spacing from '../../styles/spacing';

const Footnote = ({ children }) => (
  <MutedText variant="bodySmall" style={[layout.gutter, styles.footnote]}>
    {children}
  </MutedText>
);

const styles = StyleSheet.create({ footnote: { marginTop: spacing.medium } });

export default Footnote;
