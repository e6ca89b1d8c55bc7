import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { spoken } from '../../i18n/joinParts';
import layout from '../../styles/layout';
import spacing from '../../styles/spacing';

/** The accent-coloured head of a stop or sales point, with its actions as children. */
const PlaceBanner = ({ title, detail, children }) => {
  const { colors } = useTheme();
  const onAccent = { color: colors.onAccent };
  return (
    <View style={[styles.banner, { backgroundColor: colors.accent }]}>
      <View accessible role="heading" aria-label={spoken(title, detail)} style={layout.fill}>
        <Text variant="heading" style={onAccent}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="bodyMedium" style={onAccent}>
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingLeft: spacing.large,
    paddingRight: spacing.tiny,
    paddingVertical: spacing.small,
    borderTopLeftRadius: spacing.small,
    borderTopRightRadius: spacing.small,
  },
});

export default PlaceBanner;
