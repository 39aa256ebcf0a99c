import { useCallback, useEffect } from 'react';
import { create } from 'zustand';

import { useForegroundEffect } from '@/lib/use-foreground-effect';
import type { NotificationPermission } from '@/services/notifications';
import { useRuntime } from '@/store/runtime-context';

/** Not a query, because every write would then wait for the system to report it again. */
const usePermissionStore = create<{ permission: NotificationPermission | null }>(() => ({
  permission: null,
}));

/** Reads the permission at launch and on each return to the foreground. It never prompts. */
export function usePermissionRefresh(): void {
  const { notifications } = useRuntime().services;

  const refreshPermission = useCallback(async () => {
    usePermissionStore.setState({ permission: await notifications.getPermission() });
  }, [notifications]);

  useEffect(() => void refreshPermission(), [refreshPermission]);
  useForegroundEffect(refreshPermission);
}

/** `permission` is null until it has been read. */
export function useNotificationPermission() {
  const { notifications } = useRuntime().services;
  const { permission } = usePermissionStore();

  async function requestPermission(): Promise<void> {
    usePermissionStore.setState({ permission: await notifications.requestPermission() });
  }

  return { permission, requestPermission };
}
