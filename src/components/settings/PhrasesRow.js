import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../config/theme';
import { PHRASES } from '../../voice/phrases';
import AppText from '../AppText';
import Icon from '../Icon';
import Row from '../Row';

const COMMAND_ICONS = { left: 'chevrons-left', right: 'chevrons-right', hazard: 'alert-triangle', cancel: 'x' };

const PhrasesRow = ({ voiceLang }) => {
  const { t } = useTranslation();

  return (
    <Row icon="message-circle" title={t('voice_phrases')}>
      <View style={styles.phrases}>
        {Object.entries(COMMAND_ICONS).map(([command, icon]) => (
          <View key={command} style={styles.phrase}>
            <Icon name={icon} size={16} color={COLORS.accent} />
            <AppText variant="detail" color={COLORS.text} accessibilityLanguage={voiceLang} style={styles.text}>
              “{PHRASES[voiceLang][command]}”
            </AppText>
          </View>
        ))}
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  phrases: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  text: { flex: 1 },
  phrase: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    flexBasis: '46%',
    padding: 8,
    borderRadius: 11,
    backgroundColor: COLORS.background,
  },
});

export default PhrasesRow;
