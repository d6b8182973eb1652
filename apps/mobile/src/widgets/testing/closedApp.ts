import { createStores } from '../../state/stores';
import { aPhone } from '../../testing/launchApp';
import { connectWidgets } from '../connectWidgets';

/** Starts the app as the system does for a widget: afresh, and with no screen. */
export function wakeUp(phone) {
  connectWidgets(createStores(phone));
  return phone;
}

/** Adds a widget to a new phone on which the app is closed. */
export async function placeWidget(name, { size, ...options } = {}) {
  const phone = wakeUp(await aPhone(options));
  return { phone, widget: await phone.homeScreen.place(name, size) };
}
