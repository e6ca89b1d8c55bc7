import { memo } from 'react';
import { ScrollView, StyleSheet, Text, View, useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';

import { spoken } from '../../../i18n/joinParts';
import { useText } from '../../../i18n/useText';
import { BOLD, REGULAR } from '../../../styles/fonts';
import { jumpsBetween } from '../../../transit/fares';
import Panel from '../../shared/Panel';

const CELL = 32;
const ROWS_PER_HEADER = 8;

/** Jumps from zone to zone. The row names stay put while it scrolls, and the column names repeat. */
const JumpMatrix = ({ zones, jumps }) => {
  const { t } = useText();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const ids = zones.map(({ id }) => id);
  // A null row is a header.
  const rows = ids.flatMap((id, at) => (at % ROWS_PER_HEADER === 0 ? [null, id] : [id]));

  const cell = [styles.cell, { width: CELL * fontScale, color: colors.onSurface }];
  const nameCell = [
    cell,
    BOLD,
    { backgroundColor: colors.primaryContainer, color: colors.onPrimaryContainer },
  ];

  const renderHeader = (index) => (
    <View key={index} aria-hidden style={styles.row}>
      {ids.map((id) => (
        <Text key={id} style={nameCell}>
          {id}
        </Text>
      ))}
    </View>
  );

  const renderRow = (from, index) => {
    const counts = ids.map((to) => jumpsBetween(jumps, from, to) ?? '–');
    const label = spoken(
      t('fares.jumpsFrom', { zone: from }),
      ...ids.map((to, at) => `${to}: ${counts[at]}`)
    );
    return (
      <View
        key={index}
        accessible
        aria-label={label}
        style={[styles.row, index % 2 === 0 && { backgroundColor: colors.surfaceVariant }]}>
        {counts.map((count, at) => (
          <Text key={at} style={cell}>
            {count}
          </Text>
        ))}
      </View>
    );
  };

  return (
    <Panel style={styles.row}>
      <View aria-hidden>
        {rows.map((id, index) => (
          <Text key={index} style={nameCell}>
            {id ?? ' '}
          </Text>
        ))}
      </View>
      <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.grid}>
        {rows.map((id, index) => (id === null ? renderHeader(index) : renderRow(id, index)))}
      </ScrollView>
    </Panel>
  );
};

const styles = StyleSheet.create({
  grid: { flexGrow: 1, flexDirection: 'column' },
  row: { flexDirection: 'row' },
  cell: { ...REGULAR, flexGrow: 1, fontSize: 14, lineHeight: CELL, textAlign: 'center' },
});

export default memo(JumpMatrix);
