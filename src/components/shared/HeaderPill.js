import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import IconAction from './IconAction';
import { useText } from '../../i18n/useText';
import sizes from '../../styles/sizes';
import spacing from '../../styles/spacing';

/** The floating bar that heads every screen: a back arrow, a title, then whatever else it is given. */
const HeaderPill = ({ title, onBack, children }) => {
  const { t } = useText();
  const { colors } = useTheme();
  return (
    <View style={styles.frame}>
      <View
        style={[
          styles.pill,
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}>
        {onBack && <IconAction icon="arrow-left" label={t('common.back')} onPress={onBack} />}
        {title !== undefined && (
          <Text
            role="heading"
            variant="titleMedium"
            style={[styles.title, !onBack && styles.leadingTitle]}>
            {title}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
    pointerEvents: 'box-none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.widestBar,
    minHeight: 52,
    paddingHorizontal: spacing.tiny,
    borderRadius: 26,
    borderWidth: 1,
  },
  title: { flex: 1, padding: spacing.tiny },
  leadingTitle: { paddingLeft: spacing.large },
});

export default HeaderPill;
