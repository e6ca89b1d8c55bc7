import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Portal, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Panel from './Panel';
import layout from '../../styles/layout';
import spacing from '../../styles/spacing';

/**
 * A dialog holding `children` or a `body` text, open while mounted. Unlike Paper's, a native modal
 * holds TalkBack's focus. The portal keeps a screen's scroll view from taking its first tap.
 */
const DialogFrame = ({ title, body, onDismiss, actions, children }) => {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Portal>
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        animationType="fade"
        onRequestClose={onDismiss}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
          <Pressable aria-hidden style={StyleSheet.absoluteFill} onPress={onDismiss} />
          <Panel
            style={[
              layout.shrink,
              { marginTop: top + spacing.large, marginBottom: bottom + spacing.large },
            ]}>
            <Text role="heading" variant="titleLarge" style={styles.title}>
              {title}
            </Text>
            {children ?? (
              <ScrollView>
                <Text variant="bodyLarge" style={layout.gutter}>
                  {body}
                </Text>
              </ScrollView>
            )}
            <View style={[layout.wrap, styles.actions]}>{actions}</View>
          </Panel>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
};

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center' },
  title: { margin: spacing.large, marginBottom: spacing.small },
  actions: { justifyContent: 'flex-end', padding: spacing.medium },
});

export default DialogFrame;
