import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../config/theme';
import AppText from '../AppText';
import LightPreview from '../light/LightPreview';

const ZONES = ['left', 'hazard', 'right'];

/** Teaches the gestures of the Rear Display: each caption stands under the third that it describes. */
const TouchGuide = ({ isTouchLocked }) => {
  const { t } = useTranslation();

  return (
    <LightPreview mode="left" moving maxWidth={216}>
      {!isTouchLocked && (
        <View style={styles.zones}>
          {ZONES.map((zone) => (
            <AppText key={zone} variant="detail" color={COLORS.text} style={[styles.zone, styles.centered]}>
              {t(`guide_hold_${zone}`)}
            </AppText>
          ))}
        </View>
      )}
      <AppText variant="detail" style={styles.centered}>
        {t(isTouchLocked ? 'guide_stop' : 'guide_cancel_and_stop')}
      </AppText>
    </LightPreview>
  );
};

const styles = StyleSheet.create({
  zones: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 8,
    alignSelf: 'stretch',
    paddingBottom: 4,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
  },
  zone: { flexShrink: 1, minWidth: '25%' },
  centered: { textAlign: 'center' },
});

export default TouchGuide;
