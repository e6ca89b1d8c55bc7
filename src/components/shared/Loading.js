import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, ProgressBar, Text } from 'react-native-paper';

import MutedText from './MutedText';
import { useText } from '../../i18n/useText';
import layout from '../../styles/layout';
import spacing from '../../styles/spacing';

// Stands in when the portal does not say how large the feed is.
const USUAL_FEED_BYTES = 5.5e6;

const describe = ({ receivedBytes, totalBytes, readFraction }, { t, format }) => {
  if (readFraction !== undefined) return { title: t('loading.reading'), fraction: readFraction };
  const total = totalBytes ?? USUAL_FEED_BYTES;
  const sizes = { received: format.megabytes(receivedBytes), total: format.megabytes(total) };
  return {
    title: t('loading.downloading'),
    size: totalBytes ? t('loading.size', sizes) : t('loading.roughSize', sizes),
    fraction: Math.min(receivedBytes / total, 1),
  };
};

/** A spinner or, given the feed's `progress`, a bar. */
const Loading = ({ progress }) => {
  const text = useText();
  if (!progress) {
    return (
      <ActivityIndicator size="large" aria-label={text.t('loading.wait')} style={styles.loading} />
    );
  }
  const { title, size, fraction } = describe(progress, text);
  return (
    <View style={styles.loading}>
      <View style={[layout.wrap, styles.heading]}>
        <Text variant="titleMedium">{title}</Text>
        <MutedText style={layout.figures}>{size}</MutedText>
      </View>
      <View>
        <ProgressBar aria-label={title} progress={fraction} style={styles.bar} />
      </View>
      <MutedText>{text.t('loading.thenOffline')}</MutedText>
    </View>
  );
};

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', gap: spacing.small, padding: spacing.huge },
  heading: { justifyContent: 'space-between' },
  bar: { height: 8, borderRadius: 4 },
});

export default Loading;
