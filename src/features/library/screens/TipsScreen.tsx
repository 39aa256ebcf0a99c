import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';

import { CardCatalog } from '../components/CardCatalog';

export function TipsScreen() {
  return (
    <Screen layout="form" header={<Header title="Tips" />}>
      <CardCatalog kind="tip" itemName="tips" />
    </Screen>
  );
}
