import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/DeviceContext';
import Row from '../Row';
import TextButton from '../TextButton';

/** `permissions` is null until it has been read. */
const PermissionsRow = ({ permissions }) => {
  const { t } = useTranslation();
  const { system } = useDevice();

  const formatState = (name) => t(`permission_${name}`, { state: t(`permission_state_${permissions?.[name] ?? 'loading'}`) });
  // The app's page in system settings cannot lift a 'restricted' state, so only 'denied' offers it.
  const isDenied = permissions?.microphone === 'denied' || permissions?.speech === 'denied';

  return (
    <Row
      icon="lock"
      title={t('permissions')}
      detail={`${formatState('microphone')}\n${formatState('speech')}`}
      accessory={isDenied && <TextButton text={t('open')} label={t('open_system_settings')} onPress={system.openSettings} />}
    />
  );
};

export default PermissionsRow;
