import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import layout from '../../styles/layout';

/** Keeps a screen clear of the system bars and the keyboard. On a tab, the tab bar does the bottom. */
const Screen = ({ isTab = false, children }) => (
  <KeyboardAvoidingView behavior="padding" style={layout.fill}>
    <SafeAreaView edges={isTab ? ['top', 'left', 'right'] : undefined} style={layout.fill}>
      {children}
    </SafeAreaView>
  </KeyboardAvoidingView>
);

export default Screen;
