import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';

import { CardCatalog } from '../components/CardCatalog';

export function LibraryScreen() {
  return (
    <Screen layout="form" header={<Header title="Library" />}>
      <CardCatalog kind="library" itemName="reference cards" />
    </Screen>
  );
}
