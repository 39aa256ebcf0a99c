import { AccessibilityInfo, TextInput } from 'react-native';

import type { AppServices } from '@/services/app-services';

import { createPreviewNotifications } from './preview-notifications';
import { previewSqliteDriver } from './preview-sqlite-driver';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';

/** Stand-ins for what a browser lacks. */
export function createPreviewServices(): Partial<AppServices> {
  // BottomSheetTextInput calls this method, which react-native-web has under its former name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  // A browser cannot detect a screen reader, and react-native-web always reports one.
  AccessibilityInfo.isScreenReaderEnabled = async () => false;

  return {
    DateTimePicker: PreviewDateTimePicker,
    notifications: createPreviewNotifications(),
    sqlite: previewSqliteDriver,
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      deleteItem: async (key) => localStorage.removeItem(key),
    },
  };
}
