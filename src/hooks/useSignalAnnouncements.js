import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

/** Announces each change of `mode` to a screen reader. The texts contain no voice command, because the microphone hears them. */
const useSignalAnnouncements = (mode) => {
  const { t } = useTranslation();
  const announcedModeRef = useRef(mode);

  useEffect(() => {
    if (mode === announcedModeRef.current) return;
    announcedModeRef.current = mode;
    AccessibilityInfo.announceForAccessibility(t(`light_state_${mode}`));
  }, [mode, t]);
};

export default useSignalAnnouncements;
