import { StyleSheet, TextInput, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import HeaderPill from './HeaderPill';
import IconAction from './IconAction';
import { useText } from '../../i18n/useText';
import { REGULAR } from '../../styles/fonts';
import sizes from '../../styles/sizes';

const SearchPill = ({ label, query, onChangeQuery, onBack, autoFocus = false }) => {
  const { t } = useText();
  const { colors, dark } = useTheme();
  return (
    <HeaderPill onBack={onBack}>
      {!onBack && (
        <View style={styles.icon}>
          <Icon source="magnify" size={sizes.icon} color={colors.onSurfaceVariant} />
        </View>
      )}
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        value={query}
        onChangeText={onChangeQuery}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[styles.input, { color: colors.onSurface }]}
      />
      {query !== '' && (
        <IconAction
          icon="close"
          label={t('common.clearSearch')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </HeaderPill>
  );
};

const styles = StyleSheet.create({
  icon: { width: sizes.target, alignItems: 'center' },
  input: { ...REGULAR, flex: 1, minWidth: 0, minHeight: sizes.target, fontSize: 16 },
});

export default SearchPill;
