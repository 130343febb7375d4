import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../config/theme';
import AppText from '../AppText';
import LightPreview from '../light/LightPreview';

const LIGHT_WIDTH_PT = 200;
const ZONE_MODES = ['left', 'hazard', 'right'];

/** Teaches the gestures of the Rear Display: each caption stands under the third that starts its signal. */
const TouchGuide = ({ isTouchLocked }) => {
  const { t } = useTranslation();

  return (
    <LightPreview mode="left" moving maxWidth={LIGHT_WIDTH_PT}>
      {!isTouchLocked && (
        <View style={styles.zones}>
          {ZONE_MODES.map((mode) => (
            <AppText key={mode} variant="detail" color={COLORS.accent} style={styles.zone}>
              {t(`signal_${mode}`)}
            </AppText>
          ))}
        </View>
      )}
      <AppText variant="detail" style={styles.instructions}>
        {t(isTouchLocked ? 'guide_stop' : 'guide_gestures')}
      </AppText>
    </LightPreview>
  );
};

const styles = StyleSheet.create({
  zones: { flexDirection: 'row', gap: 8 },
  zone: { minWidth: LIGHT_WIDTH_PT / 3 - 8, textAlign: 'center' },
  instructions: { textAlign: 'center' },
});

export default TouchGuide;
