const createOptions = (keyPrefix, values) => values.map((value) => ({ value, labelKey: `${keyPrefix}_${value}` }));

/** Every stored setting: its default, its valid values and, where it has a row, the row's icon and text keys. */
export const SETTING_FIELDS = {
  safetyAcknowledged: { type: 'toggle', defaultValue: false },
  profile: { type: 'choice', defaultValue: 'bicycle', options: createOptions('profile', ['bicycle', 'running']) },
  flashHz: {
    type: 'range',
    defaultValue: 1.5,
    min: 1,
    max: 2.5,
    step: 0.1,
    fractionDigits: 1,
    icon: 'zap',
    labelKey: 'flash_rate',
    valueKey: 'flash_rate_value',
  },
  signalTimeoutSec: {
    type: 'range',
    defaultValue: 30,
    min: 10,
    max: 60,
    step: 5,
    fractionDigits: 0,
    icon: 'clock',
    labelKey: 'signal_timeout',
    valueKey: 'signal_timeout_value',
  },
  soundEnabled: { type: 'toggle', defaultValue: true, icon: 'volume-2', labelKey: 'sounds', detailKey: 'sounds_detail' },
  hapticsEnabled: { type: 'toggle', defaultValue: true, icon: 'vibrate', labelKey: 'haptics', detailKey: 'haptics_detail' },
  voiceEnabled: { type: 'toggle', defaultValue: false, icon: 'mic', labelKey: 'voice_commands', detailKey: 'voice_commands_detail' },
  voiceLang: {
    type: 'choice',
    defaultValue: 'en-US',
    options: [
      { value: 'en-US', labelKey: 'language_english' },
      { value: 'th-TH', labelKey: 'language_thai' },
    ],
    icon: 'globe',
    labelKey: 'voice_language',
  },
  autoDirection: {
    type: 'toggle',
    defaultValue: false,
    icon: 'corner-up-right',
    labelKey: 'auto_direction',
    detailKey: 'auto_direction_detail',
  },
  autoSensitivity: {
    type: 'choice',
    defaultValue: 'medium',
    options: createOptions('sensitivity', ['low', 'medium', 'high']),
    icon: 'activity',
    labelKey: 'sensitivity',
    detailKey: 'sensitivity_detail',
  },
  autoCancelEnabled: { type: 'toggle', defaultValue: true, icon: 'check-circle', labelKey: 'auto_cancel', detailKey: 'auto_cancel_detail' },
  brakeEnabled: { type: 'toggle', defaultValue: true, icon: 'car-brake-alert', labelKey: 'brake', detailKey: 'brake_detail' },
  orientation: {
    type: 'choice',
    defaultValue: 'auto',
    options: createOptions('orientation', ['portrait', 'landscape', 'auto']),
    icon: 'smartphone',
    labelKey: 'orientation',
  },
  touchLockEnabled: { type: 'toggle', defaultValue: false, icon: 'cloud-rain', labelKey: 'rain_lock', detailKey: 'rain_lock_detail' },
};

export const PROFILE_ICONS = { bicycle: 'bike', running: 'run' };
