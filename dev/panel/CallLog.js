import { useEffect, useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { COLORS } from '../../src/config/theme';

const MAX_LINE_COUNT = 7;

// A repeated call replaces its own line, so that ticks do not push the other calls out.
const addCall = (calls, { category, text }) => {
  const description = `${category}: ${text}`;
  const otherCalls = calls.filter((call) => call.description !== description);
  return [{ description, time: new Date().toLocaleTimeString() }, ...otherCalls].slice(0, MAX_LINE_COUNT);
};

/** Records the latest haptic, sound, brightness, keep-awake and orientation calls, also while it is not visible. */
const CallLog = ({ watchCalls, isVisible }) => {
  const [calls, setCalls] = useState([]);

  useEffect(() => watchCalls((call) => setCalls((previousCalls) => addCall(previousCalls, call))), [watchCalls]);

  if (!isVisible) return null;
  return (
    <Text role="log" style={styles.log}>
      {calls.map(({ time, description }) => `${time}  ${description}`).join('\n') || 'No device calls yet.'}
    </Text>
  );
};

const styles = StyleSheet.create({
  log: {
    flexShrink: 0,
    height: MAX_LINE_COUNT * 16 + 16,
    padding: 8,
    fontSize: 12,
    lineHeight: 16,
    color: COLORS.success,
    backgroundColor: COLORS.background,
  },
});

export default CallLog;
