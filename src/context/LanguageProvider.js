import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import useAppStateChange from '../hooks/useAppStateChange';
import { createI18n, selectLanguage } from '../i18n/i18n';
import { useDevice } from './DeviceContext';

const LanguageProvider = ({ children }) => {
  const { system } = useDevice();
  const [i18n] = useState(() => createI18n(selectLanguage(system.getLanguageCodes())));

  // Android keeps the app running while the user changes the system language.
  useAppStateChange((appState) => {
    if (appState !== 'active') return;
    const language = selectLanguage(system.getLanguageCodes());
    if (language !== i18n.language) i18n.changeLanguage(language);
  });

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
};

export default LanguageProvider;
