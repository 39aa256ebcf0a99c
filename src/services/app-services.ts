import type { ComponentType } from 'react';

import type { ApiClient, ApiConnection } from '@/api/client';
import type { SqliteDriver } from '@/db/connection';

import type { Billing } from './billing';
import type { Notifications } from './notifications';

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}

export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  onChange: (value: Date) => void;
}

/** What an entry point hands to the app: only the parts that differ between entry points. */
export interface AppServices extends ApiConnection {
  createBilling: (api: ApiClient) => Billing;
  notifications: Notifications;
  secureStorage: SecureStorage;
  sqlite: SqliteDriver;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
