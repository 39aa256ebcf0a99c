import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { AppServices } from './app-services';
import { deviceNotifications } from './device-notifications';
import { expoSqliteDriver } from './expo-sqlite-driver';
import { NativeDateTimePicker } from './NativeDateTimePicker';

export const deviceServices: Omit<AppServices, 'apiUrl' | 'createBilling'> = {
  fetch: (url, init) => fetch(url, init),
  notifications: deviceNotifications,
  secureStorage: { getItem: getItemAsync, setItem: setItemAsync, deleteItem: deleteItemAsync },
  sqlite: expoSqliteDriver,
  DateTimePicker: NativeDateTimePicker,
};
