import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { SETTING_FIELDS } from '../../config/settingFields';
import { changeSettings, selectSettings } from '../../store/settingsSlice';
import ChoiceRow from './ChoiceRow';
import RangeRow from './RangeRow';
import ToggleRow from './ToggleRow';

const ROW_BY_TYPE = { toggle: ToggleRow, choice: ChoiceRow, range: RangeRow };

/** The row for the field `name`. `detail` replaces the field's own. A field's detail text can vary by value, as an i18next context. */
const SettingRow = ({ name, detail }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const value = useSelector((state) => selectSettings(state)[name]);

  const field = SETTING_FIELDS[name];
  const TypedRow = ROW_BY_TYPE[field.type];
  const fieldDetail = field.detailKey && t(field.detailKey, { context: String(value) });
  const rowProps = { icon: field.icon, title: t(field.labelKey), detail: detail ?? fieldDetail };

  return (
    <TypedRow field={field} rowProps={rowProps} value={value} onChange={(nextValue) => dispatch(changeSettings({ [name]: nextValue }))} />
  );
};

export default SettingRow;
