import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { PROFILE_ICONS, SETTING_FIELDS } from '../../config/settingFields';
import { changeSettings, selectSettings } from '../../store/settingsSlice';
import ButtonRow from '../ButtonRow';
import Tile from '../Tile';

const ProfileSelector = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { profile } = useSelector(selectSettings);

  return (
    <ButtonRow role="radiogroup" aria-label={t('profile')}>
      {SETTING_FIELDS.profile.options.map(({ value, labelKey }) => (
        <Tile
          key={value}
          role="radio"
          aria-checked={value === profile}
          isSelected={value === profile}
          icon={PROFILE_ICONS[value]}
          label={t(labelKey)}
          onPress={() => dispatch(changeSettings({ profile: value }))}
        />
      ))}
    </ButtonRow>
  );
};

export default ProfileSelector;
