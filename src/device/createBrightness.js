import { ignoreFailure } from '../helpers/ignoreFailure';

const MAX_BRIGHTNESS = 1;

export const createBrightness = ({ brightnessModule, platform }) => {
  let savedBrightness = null;
  let queue = Promise.resolve();

  // Calls run in order, so that a slow raise cannot overtake the restore that follows it.
  const enqueueOperation = (operation) => {
    queue = queue.then(() => ignoreFailure(operation));
  };

  const raiseBrightness = async () => {
    if (platform.os === 'ios') {
      const brightness = await ignoreFailure(brightnessModule.getBrightnessAsync);
      // The maximum can be left over from a restore that iOS ignored in the background.
      if (brightness < MAX_BRIGHTNESS) savedBrightness = brightness;
    }
    await brightnessModule.setBrightnessAsync(MAX_BRIGHTNESS);
  };

  // Android must drop its window override, or adaptive brightness stays off. On iOS that call does nothing.
  const restoreBrightness = async () => {
    if (platform.os === 'android') await brightnessModule.restoreSystemBrightnessAsync();
    else if (savedBrightness !== null) await brightnessModule.setBrightnessAsync(savedBrightness);
  };

  return {
    raise: () => enqueueOperation(raiseBrightness),
    restore: () => enqueueOperation(restoreBrightness),
    /** Restores for the last time in a ride, so that the next ride cannot write back this ride's saved value. */
    release: () => {
      enqueueOperation(restoreBrightness);
      enqueueOperation(() => {
        savedBrightness = null;
      });
    },
  };
};
