import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useDevice } from '../context/DeviceContext';
import { selectSettings } from '../store/settingsSlice';
import useIsScreenVisible from './useIsScreenVisible';

/**
 * Returns `{ permissions, languageStatus }` without prompting; each is null until known.
 * Both are read again whenever the screen becomes visible, which includes a return from system settings.
 */
const useVoiceAccess = () => {
  const { speech } = useDevice();
  const { voiceLang } = useSelector(selectSettings);
  const isVisible = useIsScreenVisible();
  const [permissions, setPermissions] = useState(null);
  const [statusByLanguage, setStatusByLanguage] = useState({});

  useEffect(() => {
    if (!isVisible) return;
    speech.getPermissions().then(setPermissions);
    speech.getLanguageStatus(voiceLang).then((status) => setStatusByLanguage((statuses) => ({ ...statuses, [voiceLang]: status })));
  }, [isVisible, speech, voiceLang]);

  return { permissions, languageStatus: statusByLanguage[voiceLang] ?? null };
};

export default useVoiceAccess;
