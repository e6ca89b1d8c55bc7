import { useState, useSyncExternalStore } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { SWITCH_POSITIONS } from './standIns/switches';

/** A tab at the screen's edge that marks the data as not the real thing, and opens the switches. */
const DevPanel = ({ label, switches }) => {
  const [isOpen, setIsOpen] = useState(false);
  const current = useSyncExternalStore(switches.subscribe, switches.get);

  return (
    <View style={styles.anchor}>
      {isOpen && (
        <View style={styles.panel}>
          {Object.entries(SWITCH_POSITIONS).map(([name, positions]) => (
            <View key={name} style={styles.row}>
              <Text style={styles.name}>{name}</Text>
              {positions.map((position) => (
                <Pressable
                  key={position}
                  role="radio"
                  aria-checked={current[name] === position}
                  onPress={() => switches.set({ [name]: position })}>
                  <Text style={[styles.position, current[name] === position && styles.lit]}>
                    {position}
                  </Text>
                </Pressable>
              ))}
            </View>
          ))}
        </View>
      )}
      <Pressable role="button" hitSlop={12} onPress={() => setIsOpen(!isOpen)}>
        <Text style={[styles.tab, styles.lit]}>{label}</Text>
      </Pressable>
    </View>
  );
};

const styles = StyleSheet.create({
  anchor: { position: 'absolute', right: 0, bottom: 150, maxWidth: 330, alignItems: 'flex-end' },
  panel: { gap: 12, padding: 12, backgroundColor: '#222222' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  name: { width: '100%', color: '#BBBBBB' },
  position: { padding: 10, color: '#FFFFFF', backgroundColor: '#444444' },
  tab: { paddingHorizontal: 8, paddingVertical: 4, fontSize: 12, color: '#FFFFFF' },
  lit: { backgroundColor: '#A3158C' },
});

export default DevPanel;
