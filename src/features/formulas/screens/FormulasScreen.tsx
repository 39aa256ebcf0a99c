import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { IconIllustration } from '@/components/illustrations/IconIllustration';
import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { SearchField } from '@/components/ui/SearchField';
import { StatusMessage } from '@/components/ui/StatusMessage';

import { FormulaList } from '../components/FormulaList';
import { searchFormulas } from '../utils/formula-catalog';

export function FormulasScreen() {
  const [query, setQuery] = useState('');
  const groups = searchFormulas(query);

  return (
    <Screen layout="form" header={<Header title="Formulas" />}>
      <SearchField label="Search formulas" value={query} onChangeText={setQuery} />
      <FormulaList groups={groups} />
      {groups.length === 0 && (
        <StatusMessage
          illustration={<IconIllustration icon={SearchX} />}
          title="No formulas match"
          message="Try a name, an abbreviation like RSBI, or a value like PEEP."
          action={{ label: 'Show all formulas', variant: 'secondary', onPress: () => setQuery('') }}
        />
      )}
    </Screen>
  );
}
