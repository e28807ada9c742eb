import { toByteArray } from 'base64-js';
import { once } from 'es-toolkit';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, fullUUID, State, type Device, type Subscription } from 'react-native-ble-plx';
import { whenAborted, type Bluetooth, type BluetoothState, type LinkListener } from './bluetooth';

const CONNECT_TIMEOUT_MS = 20_000;
const BATTERY_EVERY_MS = 60_000;
/** Large enough for a whole Location and Speed record. iOS negotiates this by itself. */
const MTU = 185;
const FIRST_ANDROID_WITH_BLUETOOTH_PERMISSIONS = 31;

const channels = () =>
  [
    { protocol: 'locationAndSpeed', service: fullUUID('1819'), characteristic: fullUUID('2a67') },
    {
      protocol: 'nmea',
      service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
      characteristic: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
    },
  ] as const;

function androidPermissions() {
  if (Platform.OS !== 'android') return [];
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  const own =
    Platform.Version >= FIRST_ANDROID_WITH_BLUETOOTH_PERMISSIONS ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [];
  // Android shows scan results only to an app that may know its location.
  return [...own, ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION];
}

/** The radio's state is unknown for a moment after the start, and on iOS until the user has answered. */
const radioState = (manager: BleManager) =>
  new Promise<BluetoothState>((resolve) => {
    const subscription = manager.onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      const states = {
        PoweredOn: 'ready',
        PoweredOff: 'off',
        Unauthorized: 'denied',
        Unsupported: 'unsupported',
      } as const;
      resolve(states[state]);
    }, true);
  });

async function follow(device: Device, { onData, onBattery }: LinkListener, signal: AbortSignal) {
  await device.discoverAllServicesAndCharacteristics();
  const offered = (await device.services()).map(({ uuid }) => uuid.toLowerCase());
  const subscriptions: Subscription[] = [];
  const lost = new Promise<void>((resolve) => {
    subscriptions.push(device.onDisconnected(() => resolve()));
    for (const { protocol, service, characteristic } of channels()) {
      if (!offered.includes(service)) continue;
      const monitor = device.monitorCharacteristicForService(service, characteristic, (error, update) => {
        if (error) resolve();
        else if (update?.value) onData(protocol, toByteArray(update.value));
      });
      subscriptions.push(monitor);
    }
  });

  // Not every tracker has the Battery service.
  const readBattery = () =>
    device.readCharacteristicForService(fullUUID('180f'), fullUUID('2a19')).then(
      ({ value }) => value && onBattery(Math.min(100, toByteArray(value)[0]!)),
      () => {},
    );
  void readBattery();
  const timer = setInterval(readBattery, BATTERY_EVERY_MS);
  await Promise.race([lost, whenAborted(signal)]);
  clearInterval(timer);
  subscriptions.forEach((subscription) => subscription.remove());
}

export function createBluetooth(): Bluetooth {
  // Making the manager is what makes iOS ask, so it waits until a tracker is used.
  const manager = once(() => new BleManager());

  async function state(): Promise<BluetoothState> {
    const allowed = await Promise.all(androidPermissions().map((name) => PermissionsAndroid.check(name)));
    return allowed.includes(false) ? 'denied' : radioState(manager());
  }

  return {
    isSupported: true,
    state,
    async requestAccess() {
      if (Platform.OS === 'android') await PermissionsAndroid.requestMultiple(androidPermissions());
      return state();
    },
    async scan(onFound, signal) {
      const services = channels().map(({ service }) => service);
      const broken = new Promise<void>((_, reject) => {
        manager()
          .startDeviceScan(services, null, (error, device) =>
            device ? onFound({ deviceId: device.id, name: device.localName ?? device.name }) : reject(error),
          )
          .catch(reject);
      });
      await Promise.race([broken, whenAborted(signal)]).finally(() => manager().stopDeviceScan());
    },
    async listen(deviceId, listener, signal) {
      try {
        const device = await manager().connectToDevice(deviceId, {
          timeout: CONNECT_TIMEOUT_MS,
          requestMTU: MTU,
        });
        await follow(device, listener, signal);
      } finally {
        // This fails if the link is gone already.
        await manager()
          .cancelDeviceConnection(deviceId)
          .catch(() => {});
      }
    },
  };
}
