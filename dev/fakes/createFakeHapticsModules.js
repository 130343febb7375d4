/** Stands in for expo-haptics and React Native's Vibration, and reports each call to `onCall(text)`. */
export const createFakeHapticsModules = ({ onCall }) => {
  let isFailing = false;

  const reportCall = (text) => {
    if (isFailing) throw new Error(`The fake haptics are set to fail: ${text}.`);
    onCall(text);
  };

  return {
    modules: {
      hapticsModule: {
        ImpactFeedbackStyle: { Heavy: 'heavy' },
        NotificationFeedbackType: { Success: 'success' },
        impactAsync: async (style) => reportCall(`impact ${style}`),
        notificationAsync: async (type) => reportCall(`notification ${type}`),
      },
      vibrationModule: { vibrate: (pattern) => reportCall(`vibrate ${pattern ?? 'system'}`) },
    },
    controls: {
      setFailing: (value) => {
        isFailing = value;
      },
    },
  };
};
