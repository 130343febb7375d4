export const isLanguageMissing = (languageStatus) => languageStatus === 'unsupported' || languageStatus === 'downloadable';

/** `permissions` is null until it has been read. */
export const isPermissionRefused = (permissions) =>
  Object.values(permissions ?? {}).some((state) => state === 'denied' || state === 'restricted');
