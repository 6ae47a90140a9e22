import type { DeviceInfo } from '@/types/services';
import { element, showPanel } from './panel';

// The pretend phone's permissions and storage. The address or a dialog sets them, and they last.

const SWITCHES = {
  'deny-read': 'Deny reading the photo library',
  'deny-write': 'Deny adding to the photo library',
  'low-storage': 'Leave almost no free storage'
};

export type Switch = keyof typeof SWITCHES;

const NAMES = Object.keys(SWITCHES) as Switch[];

export const isOn = (name: Switch): boolean => localStorage.getItem(`device:${name}`) === 'on';

function turn(name: Switch, on: boolean): void {
  localStorage.setItem(`device:${name}`, on ? 'on' : 'off');
}

/** Takes `?deny-write` or `?deny-write=off` out of the address before the router sees it. */
export function applyAddressSwitches(): void {
  const address = new URL(location.href);
  for (const name of NAMES.filter(name => address.searchParams.has(name))) {
    turn(name, address.searchParams.get(name) !== 'off');
    address.searchParams.delete(name);
  }
  history.replaceState(history.state, '', address);
}

function checkbox(name: Switch): HTMLElement {
  const input = Object.assign(document.createElement('input'), {
    type: 'checkbox',
    checked: isOn(name)
  });
  input.addEventListener('change', () => turn(name, input.checked));
  const row = 'display: flex; align-items: center; gap: 8px; min-height: 44px';
  return element('label', row, input, SWITCHES[name]);
}

export async function openDeviceSettings(): Promise<void> {
  const panel = showPanel({
    title: 'Device settings',
    content: ['On a phone, this opens Stillseal’s page in Settings.', ...NAMES.map(checkbox)],
    action: 'Done',
    onAction: () => panel.close()
  });
}

export const device: DeviceInfo = {
  model: 'Browser',
  osName: navigator.platform,
  osVersion: ''
};
