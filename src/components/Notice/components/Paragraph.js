import { Text as Span, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { BOLD } from '../../../styles/fonts';
import layout from '../../../styles/layout';
import spacing from '../../../styles/spacing';

const Paragraph = ({ marker, spans, onLinkPress }) => {
  const { colors } = useTheme();
  const link = { color: colors.primary, textDecorationLine: 'underline' };
  return (
    <View style={[layout.gutter, styles.paragraph]}>
      {marker && <Text variant="bodyLarge">{marker}</Text>}
      <Text variant="bodyLarge" style={layout.fill}>
        {spans.map(({ text, isBold, url }, index) => (
          <Span
            key={index}
            role={url ? 'link' : undefined}
            onPress={url ? () => onLinkPress(url) : undefined}
            style={[isBold && BOLD, url && link]}>
            {text}
          </Span>
        ))}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({ paragraph: { flexDirection: 'row', gap: spacing.small } });

export default Paragraph;
