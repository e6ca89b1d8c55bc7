import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Animated, BackHandler, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';

import spacing from '../../../styles/spacing';

const SLIDE_FROM = 300;
const CLOSING_DRAG = 64;

const slideUp = (offset) =>
  Animated.timing(offset, { toValue: 0, duration: 300, useNativeDriver: true }).start();

/** Slides up over the map. Dragging its banner down or Android's back button closes it. */
const Sheet = ({ banner, onClose, children }) => {
  const { colors } = useTheme();
  const [offset] = useState(() => new Animated.Value(SLIDE_FROM));

  useEffect(() => slideUp(offset), [offset]);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose])
  );

  const drag = usePanGesture({
    activeOffsetY: spacing.small,
    onUpdate: ({ translationY }) => offset.setValue(Math.max(translationY, 0)),
    onDeactivate: ({ translationY }) => (translationY > CLOSING_DRAG ? onClose() : slideUp(offset)),
  });

  const look = { backgroundColor: colors.surface, boxShadow: `0 -2px 8px ${colors.shadow}` };
  return (
    <Animated.View
      aria-live="polite"
      style={[styles.sheet, look, { transform: [{ translateY: offset }] }]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>{banner}</View>
      </GestureDetector>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '55%',
    borderTopLeftRadius: spacing.small,
    borderTopRightRadius: spacing.small,
  },
  content: { paddingVertical: spacing.tiny },
});

export default Sheet;
