import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { createQueryClient } from '@/lib/query-client';
import type { AppServices } from '@/services/app-services';
import { RuntimeContext } from '@/store/runtime-context';
import { ThemeContext, useSystemTheme } from '@/theme/theme';

import { createRuntime } from './create-runtime';

export function RuntimeProvider({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}) {
  const [runtime] = useState(() => createRuntime(services));
  // Serves the signed-out screens. Each account has a client of its own.
  const [queryClient] = useState(createQueryClient);
  const theme = useSystemTheme();

  useEffect(() => {
    void runtime.sessionStore.getState().restoreSession();
  }, [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>
        <ThemeContext value={theme}>{children}</ThemeContext>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
