import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { COLORS, FONTS } from '../../src/config/theme';

/** One button for each entry of `actions`. The last one pressed stays marked. */
const ControlGroup = ({ title, actions, children }) => {
  const [lastLabel, setLastLabel] = useState(null);

  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.buttons}>
        {Object.entries(actions).map(([label, runAction]) => (
          <Pressable
            key={label}
            role="button"
            style={[styles.button, label === lastLabel && styles.lastButton]}
            onPress={() => {
              setLastLabel(label);
              runAction();
            }}
          >
            <Text style={styles.label}>{label}</Text>
          </Pressable>
        ))}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  group: { gap: 6 },
  title: { color: COLORS.secondaryText, fontSize: 12 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { padding: 8, borderWidth: 1, borderColor: COLORS.control, borderRadius: 8, backgroundColor: COLORS.control },
  lastButton: { borderColor: COLORS.accent },
  label: { color: COLORS.text, fontFamily: FONTS.regular, fontSize: 13 },
});

export default ControlGroup;
