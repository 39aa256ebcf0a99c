import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Section } from '@/components/layout/Section';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { getLegalUrls } from '@/config/environment';
import { showToast } from '@/store/toast-store';

function openPage(url: string): void {
  openURL(url).catch(() => showToast({ message: 'We couldn’t open that page.' }));
}

export function LegalLinks() {
  const { termsUrl, privacyUrl } = getLegalUrls();
  if (!termsUrl && !privacyUrl) return null;

  const externalIcon = <Icon icon={ExternalLink} size={18} />;
  return (
    <Section title="Legal">
      <ListGroup>
        {termsUrl ? (
          <ListRow
            icon={FileText}
            title="Terms of use"
            trailing={externalIcon}
            onPress={() => openPage(termsUrl)}
          />
        ) : null}
        {privacyUrl ? (
          <ListRow
            icon={ShieldCheck}
            title="Privacy policy"
            trailing={externalIcon}
            onPress={() => openPage(privacyUrl)}
          />
        ) : null}
      </ListGroup>
    </Section>
  );
}
