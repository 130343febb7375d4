import { SETTING_FIELDS } from '../config/settingFields';

const SCHEMA_VERSION = 1;

const VALIDATORS = {
  toggle: (value) => typeof value === 'boolean',
  choice: (value, { options }) => options.some((option) => option.value === value),
  range: (value, { min, max, step }) =>
    Number.isFinite(value) && value >= min && value <= max && (Number.isInteger(value) || !Number.isInteger(step)),
};

// A `"name": value` pair whose value is complete. A number needs its delimiter, because a truncated 30 reads as 3.
const COMPLETE_PAIR_PATTERN = /"(\w+)"\s*:\s*(true|false|"[\w-]*"|(?:0|[1-9]\d*)(?:\.\d+)?(?=\s*[,}]))/g;

/** Returns complete settings, in which each missing or invalid field of `record` has its default. */
export const validateSettings = (record) => {
  const entries = Object.entries(SETTING_FIELDS).map(([name, field]) => [
    name,
    VALIDATORS[field.type](record[name], field) ? record[name] : field.defaultValue,
  ]);
  return { ...Object.fromEntries(entries), schemaVersion: SCHEMA_VERSION };
};

export const DEFAULT_SETTINGS = validateSettings({});

/** Parses stored `json` (null when nothing is stored) into an unvalidated record. Corrupt JSON yields its readable pairs. */
export const parseSettingsRecord = (json) => {
  try {
    const parsed = JSON.parse(json);
    return parsed?.constructor === Object ? parsed : {};
  } catch {
    return Object.fromEntries(Array.from(json.matchAll(COMPLETE_PAIR_PATTERN), ([, name, value]) => [name, JSON.parse(value)]));
  }
};

/** Applies `changes` to a stored `record`. A newer schema's record keeps its version and the values that this one cannot validate. */
export const mergeSettingsRecord = (record, changes) => {
  const merged = { ...record, ...changes };
  return record.schemaVersion > SCHEMA_VERSION ? merged : { ...merged, ...validateSettings(merged) };
};
