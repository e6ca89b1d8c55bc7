import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';

import layout from '../../styles/layout';
import sizes from '../../styles/sizes';
import spacing from '../../styles/spacing';

const looksOf = (colors) => ({
  filled: { color: colors.onPrimary, backgroundColor: colors.primary },
  chip: {
    color: colors.onSurface,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  text: { color: colors.primary },
  disabled: { color: colors.outline, backgroundColor: colors.surfaceVariant },
});

/** Every labelled button and chip. Paper's own are under 48 high and cut large text off. */
const PillButton = ({
  label,
  spokenLabel = label,
  icon,
  look = 'chip',
  isSelected,
  isDisabled = false,
  onPress,
}) => {
  const looks = looksOf(useTheme().colors);
  const enabledLook = isSelected ? looks.filled : looks[look];
  const { color, ...ground } = isDisabled ? looks.disabled : enabledLook;
  return (
    <View style={[styles.shape, ground]}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={spokenLabel}
        aria-selected={isSelected}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[styles.shape, styles.target]}>
        <View style={[layout.row, styles.content]}>
          {icon && <Icon source={icon} size={sizes.inlineIcon} color={color} />}
          <Text variant="labelLarge" style={[layout.shrink, { color }]}>
            {label}
          </Text>
        </View>
      </TouchableRipple>
    </View>
  );
};

const styles = StyleSheet.create({
  shape: { maxWidth: '100%', borderRadius: sizes.target / 2 },
  target: { minHeight: sizes.target, justifyContent: 'center' },
  content: {
    justifyContent: 'center',
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.tiny,
  },
});

export default PillButton;
