import Constants from 'expo-constants';
import Bot from 'lucide-react-native/icons/bot';
import Database from 'lucide-react-native/icons/database';
import EyeOff from 'lucide-react-native/icons/eye-off';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Landmark from 'lucide-react-native/icons/landmark';

import { Logo } from '@/components/illustrations/Logo';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Header } from '@/components/navigation/Header';
import { HeroCard } from '@/components/ui/HeroCard';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

import { LegalLinks } from '../components/LegalLinks';

export function AboutScreen() {
  const version = Constants.expoConfig?.version;

  return (
    <Screen header={<Header title="About" />}>
      <HeroCard graphic={<Logo width={56} />}>
        <Text variant="title" color="onHero">
          Eupnea
        </Text>
        <Text variant="footnote" color="onHeroMuted">
          Breathe easy on exam day
        </Text>
        {version ? (
          <Text variant="footnote" color="onHeroMuted">{`Version ${version}`}</Text>
        ) : null}
      </HeroCard>
      <Section title="The content">
        <ListGroup>
          <ListRow
            icon={Bot}
            tone="warning"
            title="Written and checked by AI"
            subtitle="AI models wrote and checked the questions, scenarios and cards. No clinician has reviewed them, and they can be wrong. When in doubt, trust your textbook and instructor."
          />
          <ListRow
            icon={GraduationCap}
            tone="warning"
            title="For study only"
            subtitle="Never use Eupnea or its calculators to make decisions about a patient."
          />
          <ListRow
            icon={Landmark}
            tone="warning"
            title="Independent"
            subtitle="Eupnea is not affiliated with or endorsed by the NBRC or any other exam board. Scores and pass lines are only a guide."
          />
        </ListGroup>
      </Section>
      <Section title="Your data">
        <ListGroup>
          <ListRow
            icon={Database}
            title="What we store"
            subtitle="Your email, settings, time zone, plan, study history, notes, bookmarks and question reports, on this phone and our server. Your password is never stored in readable form."
          />
          <ListRow
            icon={EyeOff}
            title="No ads or trackers"
            subtitle="Your data runs your account and helps us find faulty questions. You can delete it all in Profile."
          />
        </ListGroup>
      </Section>
      <LegalLinks />
    </Screen>
  );
}
