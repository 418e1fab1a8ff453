import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'saybill';

/** Keeps the screen from locking by itself, where the device allows that. Returns how to stop. */
export function stayAwake(): () => void {
  const activation = activateKeepAwakeAsync(TAG).catch(() => undefined);
  return () => void activation.then(() => deactivateKeepAwake(TAG)).catch(() => undefined);
}
