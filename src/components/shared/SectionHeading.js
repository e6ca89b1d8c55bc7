import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import MutedText from './MutedText';
import layout from '../../styles/layout';
import spacing from '../../styles/spacing';

/** A heading, with an optional line under it and an action beside it. */
const SectionHeading = ({ title, detail, children }) => (
  <View style={[layout.wrap, layout.gutter, styles.heading]}>
    <View style={layout.shrink}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <MutedText>{detail}</MutedText>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  heading: {
    justifyContent: 'space-between',
    marginTop: spacing.large,
    marginBottom: spacing.small,
  },
});

export default SectionHeading;
