import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal, Text } from 'react-native-paper';

import layout from '../../styles/layout';
import spacing from '../../styles/spacing';

/** A dialog that is open while mounted and stays above the keyboard. It holds `children` or a `body` text. */
const DialogFrame = ({ title, body, onDismiss, actions, children }) => (
  <Portal>
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <View style={layout.fill}>
        <Dialog
          visible
          dismissable={Boolean(onDismiss)}
          onDismiss={onDismiss}
          style={styles.dialog}>
          <Text role="heading" variant="titleLarge" style={styles.title}>
            {title}
          </Text>
          <View style={layout.shrink}>
            {children ?? (
              <ScrollView>
                <Text variant="bodyLarge" style={layout.gutter}>
                  {body}
                </Text>
              </ScrollView>
            )}
          </View>
          <View style={[layout.wrap, styles.actions]}>{actions}</View>
        </Dialog>
      </View>
    </KeyboardAvoidingView>
  </Portal>
);

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', marginHorizontal: spacing.large, borderRadius: spacing.large },
  title: { marginHorizontal: spacing.large, marginBottom: spacing.small },
  actions: { justifyContent: 'flex-end', padding: spacing.medium },
});

export default DialogFrame;
