import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { IconIllustration } from '@/components/illustrations/IconIllustration';
import { Screen } from '@/components/layout/Screen';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useRuntime } from '@/store/runtime-context';

interface LinkPromptProps {
  icon: LucideIcon;
  title: string;
  detail?: ReactNode;
  message: string;
  action?: ButtonProps;
}

/** Why a magic link did not sign in, with the next step and a way to leave. */
export function LinkPrompt({ icon, title, detail, message, action }: LinkPromptProps) {
  const { sessionStore } = useRuntime();

  function closePrompt() {
    if (router.canGoBack()) router.back();
    else router.replace(sessionStore.getState().session ? '/' : '/welcome');
  }

  return (
    <Screen
      footer={
        action ? (
          <>
            <Button {...action} />
            <Button label="Not now" variant="text" onPress={closePrompt} />
          </>
        ) : (
          <Button label="Continue" onPress={closePrompt} />
        )
      }
    >
      <StatusMessage
        illustration={<IconIllustration icon={icon} />}
        title={title}
        detail={detail}
        message={message}
      />
    </Screen>
  );
}
