import { SETTING_FIELDS } from '../config/settingFields';
import { withTimeout } from '../helpers/withTimeout';
import { DEFAULT_SETTINGS, mergeSettingsRecord, parseSettingsRecord, validateSettings } from './settingsSchema';

export const SETTINGS_KEY = 'settings';
const STORAGE_TIMEOUT_MS = 3000;
const FIELD_NAMES = Object.keys(SETTING_FIELDS);

/**
 * A redux-persist storage engine that writes only the fields that the user changed, on top of a record that it has read.
 * redux-persist alone replaces the stored record with defaults after a failed read.
 *
 * `onRecover(settings)` reports stored settings that became readable after launch. `onWriteSettled(isSaved)` reports each write.
 */
export const createSettingsStorage = ({ storage, onRecover, onWriteSettled }) => {
  let storedRecord = null;
  let currentSettings = DEFAULT_SETTINGS;
  let writeQueue = Promise.resolve();
  const userChanges = {};

  const readSettings = async () => {
    storedRecord = parseSettingsRecord(await withTimeout(storage.getItem(SETTINGS_KEY), STORAGE_TIMEOUT_MS));
    currentSettings = validateSettings({ ...storedRecord, ...userChanges });
    return currentSettings;
  };

  const writeChanges = async () => {
    try {
      if (!storedRecord) onRecover(await readSettings());
      const json = JSON.stringify(mergeSettingsRecord(storedRecord, userChanges));
      await withTimeout(storage.setItem(SETTINGS_KEY, json), STORAGE_TIMEOUT_MS);
      onWriteSettled(true);
    } catch {
      onWriteSettled(false);
    }
  };

  const saveChanges = (changes) => {
    for (const name of FIELD_NAMES) if (name in changes) userChanges[name] = changes[name];
    writeQueue = writeQueue.then(writeChanges);
    return writeQueue;
  };

  const setItem = async (key, settings) => {
    const changedNames = FIELD_NAMES.filter((name) => settings[name] !== currentSettings[name]);
    if (changedNames.length === 0) return;
    currentSettings = { ...settings };
    await saveChanges(Object.fromEntries(changedNames.map((name) => [name, settings[name]])));
  };

  return { getItem: () => readSettings().catch(() => DEFAULT_SETTINGS), setItem, saveChanges };
};
