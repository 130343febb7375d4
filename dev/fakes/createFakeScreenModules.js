import { createListenerSet } from './createListenerSet';

const OrientationLock = { DEFAULT: 0, ALL: 1, PORTRAIT: 2, PORTRAIT_UP: 3, PORTRAIT_DOWN: 4, LANDSCAPE: 5 };
const Orientation = { UNKNOWN: 0, PORTRAIT_UP: 1, PORTRAIT_DOWN: 2, LANDSCAPE_LEFT: 3, LANDSCAPE_RIGHT: 4 };
const LAYOUT_BY_LOCK = { [OrientationLock.PORTRAIT_UP]: 'portrait', [OrientationLock.LANDSCAPE]: 'landscape' };
const ORIENTATION_BY_LAYOUT = {
  portrait: Orientation.PORTRAIT_UP,
  'inverted-portrait': Orientation.PORTRAIT_DOWN,
  landscape: Orientation.LANDSCAPE_LEFT,
};

/** Stands in for the brightness, keep-awake, orientation and splash modules, and reports each change to `onCall(category, text)`. */
export const createFakeScreenModules = ({ platform, onCall }) => {
  const layoutListeners = createListenerSet();
  const wakeLockTags = new Set();
  let systemBrightness = 0.4;
  let windowBrightness = null;
  let lock = OrientationLock.DEFAULT;
  let unlockedLayout = 'portrait';
  let isFailing = false;

  const getBrightness = () => windowBrightness ?? systemBrightness;
  const getLayout = () => LAYOUT_BY_LOCK[lock] ?? unlockedLayout;

  const reportCall = (category, text) => {
    if (isFailing) throw new Error(`The fake screen is set to fail: ${category} ${text}.`);
    onCall(category, text);
  };

  // iOS changes the system's value. Android overrides it for the window until the override is dropped.
  const brightnessModule = {
    getBrightnessAsync: async () => getBrightness(),
    setBrightnessAsync: async (brightness) => {
      reportCall('brightness', `set ${brightness}`);
      if (platform.os === 'ios') systemBrightness = brightness;
      else windowBrightness = brightness;
    },
    restoreSystemBrightnessAsync: async () => {
      reportCall('brightness', 'restore system');
      windowBrightness = null;
    },
  };

  const keepAwakeModule = {
    activateKeepAwakeAsync: async (tag) => {
      reportCall('keep-awake', 'on');
      wakeLockTags.add(tag);
    },
    deactivateKeepAwake: async (tag) => {
      reportCall('keep-awake', 'off');
      wakeLockTags.delete(tag);
    },
  };

  const lockAsync = async (nextLock) => {
    const includesUpsideDown = nextLock === OrientationLock.ALL || nextLock === OrientationLock.PORTRAIT;
    if (platform.os === 'ios' && includesUpsideDown) throw new Error(`This iPhone does not support orientationLock=${nextLock}.`);
    reportCall('orientation', LAYOUT_BY_LOCK[nextLock] ?? 'unlock');
    lock = nextLock;
    layoutListeners.emit(getLayout());
  };

  const orientationModule = {
    Orientation,
    OrientationLock,
    lockAsync,
    unlockAsync: () => lockAsync(OrientationLock.DEFAULT),
    getOrientationAsync: async () => ORIENTATION_BY_LAYOUT[getLayout()],
  };

  const controls = {
    /** Sets the layout that the system chooses without a lock: 'portrait', 'inverted-portrait' or 'landscape'. */
    rotateTo: (layout) => {
      unlockedLayout = layout;
      layoutListeners.emit(getLayout());
    },
    setSystemBrightness: (brightness) => {
      systemBrightness = brightness;
    },
    setFailing: (value) => {
      isFailing = value;
    },
    watchLayout: (listener) => layoutListeners.add(listener).remove,
    getLayout,
    getBrightness,
    isAwake: () => wakeLockTags.size > 0,
    isOrientationLocked: () => lock !== OrientationLock.DEFAULT,
  };

  return { modules: { brightnessModule, keepAwakeModule, orientationModule, splashModule: { hideAsync: async () => {} } }, controls };
};
