import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SIZES } from '../config/theme';
import AppText from './AppText';
import ButtonRow from './ButtonRow';
import Icon from './Icon';

/** A message in the centre of a full screen of `backgroundColor`, with buttons as `children`. */
const MessagePanel = ({ icon, iconColor, title, text, backgroundColor, children }) => {
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      style={{ backgroundColor }}
      contentContainerStyle={[styles.content, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View role="alertdialog" aria-modal aria-label={title} style={styles.panel}>
        <View style={styles.badge}>
          <Icon name={icon} size={26} color={iconColor} />
        </View>
        <AppText role="heading" variant="heading" style={styles.centered}>
          {title}
        </AppText>
        <AppText style={[styles.centered, styles.text]}>{text}</AppText>
        <ButtonRow>{children}</ButtonRow>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SIZES.screenMargin },
  panel: {
    width: '100%',
    maxWidth: 420,
    gap: 6,
    marginVertical: SIZES.gap,
    padding: SIZES.screenMargin,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: 28,
    backgroundColor: COLORS.card,
  },
  badge: { alignSelf: 'center', padding: 14, borderRadius: 28, backgroundColor: COLORS.background },
  centered: { textAlign: 'center' },
  text: { marginBottom: SIZES.gap },
});

export default MessagePanel;
