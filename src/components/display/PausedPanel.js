import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { DISPLAY_MAX_FONT_SCALE, LIGHT_COLORS, SIZES } from '../../config/theme';
import { resumeRide } from '../../store/rideSlice';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

/** Takes the area of unlit chevrons, so that the tail light stays visible. */
const PausedPanel = ({ isLandscape }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return (
    <View style={[styles.panel, isLandscape ? styles.besideLamp : styles.belowLamp]}>
      <AppText role="alert" variant="button" maxFontSizeMultiplier={DISPLAY_MAX_FONT_SCALE} style={styles.message}>
        {t('ride_paused')}
      </AppText>
      <ButtonRow>
        <Button variant="secondary" icon="play" label={t('resume')} onPress={() => dispatch(resumeRide())} />
      </ButtonRow>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    gap: SIZES.gap,
    paddingHorizontal: SIZES.gap,
    backgroundColor: LIGHT_COLORS.background,
  },
  belowLamp: { left: 0, height: '33%' },
  besideLamp: { top: 0, width: '36.5%' },
  message: { textAlign: 'center' },
});

export default PausedPanel;
