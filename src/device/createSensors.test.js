import { createSensors } from './createSensors';

const createSensorStub = () => ({ setUpdateInterval: jest.fn(), addListener: jest.fn(() => ({ remove: jest.fn() })) });

const watchSensors = (os) => {
  const sensorsModule = { Accelerometer: createSensorStub(), Gyroscope: createSensorStub() };
  const samples = [];
  createSensors({ sensorsModule, platform: { os } }).watchMotion({ usesGyroscope: true, onSample: (sample) => samples.push(sample) });
  const [emitAcceleration] = sensorsModule.Accelerometer.addListener.mock.lastCall;
  const [emitRotation] = sensorsModule.Gyroscope.addListener.mock.lastCall;
  return { samples, emitAcceleration, emitRotation };
};

const UPRIGHT = { x: 0, y: 1, z: 0 };

test.each([
  ['ios', 'at rest', { x: 0, y: -1, z: 0 }, 0],
  ['android', 'at rest', { x: 0, y: 1, z: 0 }, 0],
  ['ios', 'braking at 2 m/s²', { x: 0, y: -1, z: -0.204 }, 2],
  ['android', 'braking at 2 m/s²', { x: 0, y: 1, z: 0.204 }, 2],
])("%s, upright and %s, gives the tracker's signs in m/s²", (os, description, reading, expectedZ) => {
  const { samples, emitAcceleration } = watchSensors(os);

  emitAcceleration({ ...reading, timestamp: 1 });

  expect(samples[0].acceleration).toEqual({ x: expect.closeTo(0), y: expect.closeTo(9.81), z: expect.closeTo(expectedZ) });
});

test.each(['ios', 'android'])('%s passes a left turn of 30°/s on with its sign', (os) => {
  const { samples, emitAcceleration, emitRotation } = watchSensors(os);

  emitRotation({ x: 0, y: 0.524, z: 0, timestamp: 1 });
  emitAcceleration({ ...UPRIGHT, timestamp: 1 });

  expect(samples[0].rotationRate).toMatchObject({ x: 0, y: 0.524, z: 0 });
});

test('converts the timestamp to milliseconds', () => {
  const { samples, emitAcceleration } = watchSensors('android');

  emitAcceleration({ ...UPRIGHT, timestamp: 12.5 });

  expect(samples[0].timeMs).toBe(12500);
});

test('drops the rate of a gyroscope that has stopped', () => {
  const { samples, emitAcceleration, emitRotation } = watchSensors('android');

  emitRotation({ x: 0, y: 0.524, z: 0, timestamp: 1 });
  emitAcceleration({ ...UPRIGHT, timestamp: 1.4 });

  expect(samples[0].rotationRate).toBeNull();
});

test.each([
  ['a repeated timestamp', { ...UPRIGHT, timestamp: 1 }],
  ['a NaN axis', { ...UPRIGHT, x: NaN, timestamp: 2 }],
  ['no timestamp', UPRIGHT],
])('drops a reading with %s', (description, reading) => {
  const { samples, emitAcceleration } = watchSensors('android');
  emitAcceleration({ ...UPRIGHT, timestamp: 1 });

  emitAcceleration(reading);

  expect(samples).toHaveLength(1);
});
