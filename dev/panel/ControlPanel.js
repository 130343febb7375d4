import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, TextInput, View } from 'react-native';
import { COLORS } from '../../src/config/theme';
import CallLog from './CallLog';
import ControlGroup from './ControlGroup';
import { createControlGroups } from './createControlGroups';

/** Takes its own space beside or below the app, so that it never covers the light. */
const ControlPanel = ({ controls, options, isDesktop, onRelaunch }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const expandedStyle = isDesktop ? styles.expandedBeside : styles.expandedBelow;

  return (
    <View style={[styles.panel, isExpanded && expandedStyle]}>
      <Pressable role="button" aria-label="Dev controls" aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Text style={styles.header}>
          {isExpanded ? '▾' : '▸'} Dev controls ({options.platform})
        </Text>
      </Pressable>
      <CallLog watchCalls={controls.watchCalls} isVisible={isExpanded} />
      {isExpanded && (
        <ScrollView contentContainerStyle={styles.groups}>
          {Object.entries(createControlGroups(controls, onRelaunch)).map(([title, actions]) => (
            <ControlGroup key={title} title={title} actions={actions}>
              {title === 'Speak' && (
                <TextInput
                  aria-label="Text to speak"
                  placeholder="Type anything, then Enter"
                  placeholderTextColor={COLORS.secondaryText}
                  style={styles.input}
                  onSubmitEditing={({ nativeEvent }) => controls.speech.speak(nativeEvent.text)}
                />
              )}
            </ControlGroup>
          ))}
        </ScrollView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { backgroundColor: COLORS.card },
  expandedBeside: { width: 380 },
  expandedBelow: { height: '45%' },
  header: { padding: 12, color: COLORS.text, fontSize: 13 },
  groups: { gap: 14, padding: 12 },
  input: { padding: 8, borderRadius: 8, color: COLORS.text, backgroundColor: COLORS.background },
});

export default ControlPanel;
