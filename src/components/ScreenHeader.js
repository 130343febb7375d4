import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../config/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const ScreenHeader = ({ overline, title, subtitle, accessory, onBack, isCompact }) => {
  const { t } = useTranslation();

  return (
    <View>
      {overline && (
        <AppText variant="smallLabel" color={COLORS.accent}>
          {overline}
        </AppText>
      )}
      <View style={styles.titleLine}>
        {onBack && (
          <Touchable label={t('back')} onPress={onBack} style={styles.backButton}>
            <Icon name="chevron-left" size={28} color={COLORS.text} />
          </Touchable>
        )}
        <AppText role="heading" variant={isCompact ? 'heading' : 'title'} maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </AppText>
        {accessory}
      </View>
      {subtitle && <AppText>{subtitle}</AppText>}
    </View>
  );
};

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', alignItems: 'center' },
  backButton: { alignItems: 'center', justifyContent: 'center', marginLeft: -16 },
  title: { flex: 1 },
});

export default ScreenHeader;
