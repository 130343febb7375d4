import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, LIGHT_COLORS, SIZES } from '../../config/theme';
import RearLight from './RearLight';

/** The light in a card, with `children` below it. The other props are RearLight's. */
const LightPreview = ({ maxWidth = 320, children, ...lightProps }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.card}>
      <View accessible role="img" aria-label={t('light_preview')} style={[styles.light, { maxWidth }]}>
        <RearLight variant="preview" {...lightProps} />
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: 4,
    padding: SIZES.gap,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: SIZES.cardRadius + 4,
    backgroundColor: LIGHT_COLORS.background,
  },
  light: { width: '100%', aspectRatio: 2.65 },
});

export default LightPreview;
