import { StyleSheet, View } from 'react-native';
import { HelperText, Icon, TextInput, TouchableRipple, useTheme } from 'react-native-paper';

import { spoken } from '../../../i18n/joinParts';
import { useText } from '../../../i18n/useText';
import { textOn } from '../../../styles/contrast';
import layout from '../../../styles/layout';
import { parseHex } from '../../../styles/parseHex';
import sizes from '../../../styles/sizes';
import ChipRow from '../../shared/ChipRow';

/** One theme colour, typed as hex or taken from `swatches`. */
const ColorField = ({ name, typed, swatches, showsError, onChange }) => {
  const { t } = useText();
  const { colors } = useTheme();
  const color = parseHex(typed);
  const hasError = showsError && !color;

  return (
    <View style={layout.controls}>
      <View style={layout.gutter}>
        <TextInput
          mode="outlined"
          label={name}
          aria-label={name}
          value={typed}
          onChangeText={onChange}
          error={hasError}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        {hasError && (
          <HelperText type="error" padding="none">
            {t('themeEditor.invalid')}
          </HelperText>
        )}
      </View>
      <ChipRow>
        {Object.entries(swatches).map(([swatchName, swatch]) => (
          <TouchableRipple
            key={swatch}
            borderless
            role="radio"
            aria-checked={swatch === color}
            aria-label={spoken(name, t(`themeEditor.swatches.${swatchName}`))}
            onPress={() => onChange(swatch)}
            style={[styles.swatch, { backgroundColor: swatch, borderColor: colors.outline }]}>
            <View>
              {swatch === color && <Icon source="check" size={sizes.icon} color={textOn(swatch)} />}
            </View>
          </TouchableRipple>
        ))}
      </ChipRow>
    </View>
  );
};

const styles = StyleSheet.create({
  swatch: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.pill,
    borderWidth: 1,
  },
});

export default ColorField;
