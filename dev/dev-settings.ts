export const BILLING_MODES = ['succeed', 'cancel', 'fail', 'slow', 'unavailable'] as const;
/** The preview rereads `fontScale` when the window receives this event. */
export const FONT_SCALE_EVENT = 'fontscalechange';

export type BillingMode = (typeof BILLING_MODES)[number];

export interface DevSettings {
  billingMode?: BillingMode;
  /** Overrides the address that the dev entry derives from Expo's dev server. */
  apiUrl?: string;
  /** The system font scale that the preview emulates. */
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
