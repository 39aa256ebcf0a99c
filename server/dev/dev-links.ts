import { networkInterfaces } from 'node:os';

import type { AppLink } from '../src/config.ts';

const EXPO_PORT = process.env.EXPO_PORT ?? '8081';
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vmnet|vbox|u?tun|tailscale|wg)/i;

function findLanAddress(): string | undefined {
  return Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

/** The host by which a phone reaches this computer. Expo reads the same variable. */
export const LAN_HOST =
  process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress() ?? 'localhost';

export const DEV_APP_LINKS: AppLink[] = [
  { label: 'Open in Expo Go', baseUrl: `exp://${LAN_HOST}:${EXPO_PORT}/--/` },
  { label: 'Open the preview', baseUrl: `http://localhost:${EXPO_PORT}/` },
];
