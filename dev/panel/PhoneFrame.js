import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

/** In a desktop window, gives the app a phone's size in the layout that the fake orientation module has chosen. */
const PhoneFrame = ({ screenControls, isDesktop, children }) => {
  const layout = useSyncExternalStore(screenControls.watchLayout, screenControls.getLayout);
  const sizeStyle = layout === 'landscape' ? styles.landscape : styles.portrait;

  return (
    <View style={[styles.fill, isDesktop && styles.centered]}>
      <View style={isDesktop ? [styles.phone, sizeStyle] : styles.fill}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center', padding: 12 },
  phone: { maxWidth: '100%', maxHeight: '100%', overflow: 'hidden', borderRadius: 24 },
  portrait: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
});

export default PhoneFrame;
