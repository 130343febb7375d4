import backingStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import App from '../App';
import { createDevice } from '../src/device/createDevice';
import { createFakePhone, PLATFORMS } from './fakes/createFakePhone';
import ControlPanel from './panel/ControlPanel';
import PhoneFrame from './panel/PhoneFrame';

const DESKTOP_MIN_SIDE_PT = 500;

// In a browser: ?platform=android&language=th&panel=off
const query = new URLSearchParams(globalThis.location?.search);
const HAS_PANEL = query.get('panel') !== 'off';

const launchPhone = (options) => {
  const { dependencies, controls } = createFakePhone({
    platform: PLATFORMS[options.platform],
    languageCode: options.language,
    backingStorage,
  });
  // Browser tests and the developer console drive the fakes through this global.
  globalThis.fakePhone = controls;
  return { options, controls, device: createDevice(dependencies), launchedAt: Date.now() };
};

const DevRoot = () => {
  const { width, height } = useWindowDimensions();
  const [phone, setPhone] = useState(() =>
    launchPhone({ platform: query.get('platform') ?? 'ios', language: query.get('language') ?? 'en' })
  );

  const isDesktop = HAS_PANEL && Math.min(width, height) >= DESKTOP_MIN_SIDE_PT;
  const windowLayout = width > height ? 'landscape' : 'portrait';

  // Without the desktop frame, the window is the phone's screen.
  useEffect(() => {
    if (!isDesktop) phone.controls.rotatePhone(windowLayout);
  }, [isDesktop, phone, windowLayout]);

  const app = <App key={phone.launchedAt} device={phone.device} />;
  if (!HAS_PANEL) return app;

  return (
    <View style={[styles.root, isDesktop && styles.desktop]}>
      <PhoneFrame screenControls={phone.controls.screen} isDesktop={isDesktop}>
        {app}
      </PhoneFrame>
      <ControlPanel
        key={phone.launchedAt}
        controls={phone.controls}
        options={phone.options}
        isDesktop={isDesktop}
        onRelaunch={(options) => setPhone(launchPhone({ ...phone.options, ...options }))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: '#2A2C31' },
  desktop: { flexDirection: 'row' },
});

export default DevRoot;
