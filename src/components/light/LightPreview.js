import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, LIGHT_COLORS, SIZES } from '../../config/theme';
import RearLight from './RearLight';

/** The light in a card, with `children` below it. The other props are RearLight's. */
const LightPreview = ({ maxWidth = 320, children, ...lightProps }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.card}>
      <View accessible role="img" aria-label={t('light_preview')} style={[styles.frame, { maxWidth }]}>
        <View style={styles.light}>
          <RearLight variant="preview" {...lightProps} />
        </View>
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
  // Two views, because Yoga applies aspectRatio to a view's width before it applies maxWidth.
  frame: { width: '100%' },
  light: { width: '100%', aspectRatio: 2.65 },
});

export default LightPreview;
