import { StyleSheet } from 'react-native';

import spacing from './spacing';

const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.tiny },
  // A row, when large text leaves its parts too little room.
  stackedRow: { flexDirection: 'column', alignItems: 'flex-start', gap: spacing.tiny },
  stack: { gap: spacing.medium },
  controls: { gap: spacing.small, marginTop: spacing.tiny },
  gutter: { marginHorizontal: spacing.large },
  // The content of a screen's scroll view or list.
  page: { flexGrow: 1, paddingTop: spacing.tiny, paddingBottom: spacing.huge },
  centredText: { textAlign: 'center' },
  figures: { fontVariant: ['tabular-nums'] },
});

export default layout;
