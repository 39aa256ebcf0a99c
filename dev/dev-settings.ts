export const BILLING_MODES = ['succeed', 'cancel', 'fail', 'slow', 'unavailable'] as const;

export type BillingMode = (typeof BILLING_MODES)[number];

interface DevSettings {
  billingMode?: BillingMode;
  /** Overrides the address that the dev entry derives from Expo's dev server. */
  apiUrl?: string;
  /** The system font scale that the preview emulates, from the next resize of its viewport. */
  fontScale?: number;
}

declare global {
  var devSettings: DevSettings | undefined;
}

/** Global, so that end-to-end tests can set it as the dev menu does. */
export const devSettings: DevSettings = (globalThis.devSettings ??= {});

export function updateDevSettings(changes: DevSettings): void {
  Object.assign(devSettings, changes);
}
