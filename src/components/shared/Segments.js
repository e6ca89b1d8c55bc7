import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import Panel from './Panel';
import { spoken } from '../../i18n/joinParts';
import layout from '../../styles/layout';
import sizes from '../../styles/sizes';
import spacing from '../../styles/spacing';
import { useHasLargeText } from '../../styles/useHasLargeText';

/** A choice of one among a few `{ value, label, detail }`. With large text they stack. */
const Segments = ({ options, value, onChange }) => {
  const { colors } = useTheme();
  const isStacked = useHasLargeText();
  return (
    <Panel role="radiogroup" style={[styles.group, !isStacked && styles.abreast]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const text = [
          layout.centredText,
          { color: isChosen ? colors.onPrimary : colors.onSurface },
        ];
        return (
          <TouchableRipple
            key={option.value}
            borderless
            role="radio"
            aria-checked={isChosen}
            aria-label={spoken(option.label, option.detail)}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isStacked && layout.fill,
              isChosen && { backgroundColor: colors.primary },
            ]}>
            <View>
              <Text variant="labelLarge" style={text}>
                {option.label}
              </Text>
              {Boolean(option.detail) && (
                <Text variant="bodySmall" style={text}>
                  {option.detail}
                </Text>
              )}
            </View>
          </TouchableRipple>
        );
      })}
    </Panel>
  );
};

const styles = StyleSheet.create({
  group: { padding: spacing.tiny },
  abreast: { flexDirection: 'row' },
  segment: {
    minHeight: sizes.target,
    justifyContent: 'center',
    padding: spacing.tiny,
    borderRadius: sizes.corner - spacing.tiny,
  },
});

export default Segments;
