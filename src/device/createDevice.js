import { createAudio } from './audio/createAudio';
import { createBattery } from './createBattery';
import { createBrightness } from './createBrightness';
import { createHaptics } from './createHaptics';
import { createScreen } from './createScreen';
import { createSensors } from './createSensors';
import { createSystem } from './createSystem';

/** Builds every adapter from `dependencies`: the library modules and `platform: { os, version }`. */
export const createDevice = (dependencies) => ({
  ...createAudio(dependencies),
  battery: createBattery(dependencies),
  brightness: createBrightness(dependencies),
  haptics: createHaptics(dependencies),
  platform: dependencies.platform,
  screen: createScreen(dependencies),
  sensors: createSensors(dependencies),
  storage: dependencies.storageModule,
  system: createSystem(dependencies),
});
