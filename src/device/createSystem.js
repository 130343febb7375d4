import { ignoreFailure } from '../helpers/ignoreFailure';

export const createSystem = ({ appStateModule, linkingModule, localizationModule }) => ({
  getAppState: () => appStateModule.currentState,
  watchAppState: (onChange) => {
    const subscription = appStateModule.addEventListener('change', onChange);
    return () => subscription.remove();
  },
  getLanguageCodes: () => localizationModule.getLocales().map(({ languageCode }) => languageCode),
  openSettings: () => ignoreFailure(linkingModule.openSettings),
});
