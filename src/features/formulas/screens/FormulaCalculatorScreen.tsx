import { router, useLocalSearchParams } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';

import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { Button } from '@/components/ui/Button';

import { FormulaFields } from '../components/FormulaFields';
import { FormulaNotes } from '../components/FormulaNotes';
import { ResultCard } from '../components/ResultCard';
import { WorkingSteps } from '../components/WorkingSteps';
import { DEFAULT_CHOICES } from '../utils/default-values';
import type { Formula } from '../utils/formula';
import { findFormula } from '../utils/formula-catalog';
import { buildFormulaForm, type FormulaForm, parseFormulaForm } from '../utils/parse-formula-form';
import { solveFormula } from '../utils/solve-formula';

export function FormulaCalculatorScreen() {
  const formula = findFormula(useLocalSearchParams<{ formulaId: string }>().formulaId);
  return formula ? <FormulaCalculator key={formula.id} formula={formula} /> : <NotFoundScreen />;
}

function FormulaCalculator({ formula }: { formula: Formula }) {
  const [form, setForm] = useState<FormulaForm>({ texts: {}, choices: DEFAULT_CHOICES });

  const { fields, values } = parseFormulaForm(formula, form);
  const solution = values && solveFormula(formula, values);
  const isEmpty = !Object.values(form.texts).some(Boolean);
  const clearButton = (
    <Button variant="text" label="Clear" onPress={() => setForm({ ...form, texts: {} })} />
  );

  // The result precedes the fields and no footer is pinned, so that both fit above the keyboard.
  return (
    <Screen
      layout="numberForm"
      header={<Header title={formula.title} actions={!isEmpty && clearButton} />}
    >
      <ResultCard formula={formula} solution={solution} />
      <FormulaFields
        choiceNames={formula.choiceNames}
        fields={fields}
        form={form}
        onChange={setForm}
      />
      {isEmpty && (
        <Button
          variant="text"
          label="Try an example"
          onPress={() => setForm(buildFormulaForm(formula))}
        />
      )}
      {solution && <WorkingSteps steps={solution.steps} />}
      <FormulaNotes formula={formula} />
      <Button
        variant="secondary"
        icon={PencilLine}
        label="Drill this formula"
        onPress={() => router.navigate(`/formula-drill?formulaId=${formula.id}`)}
      />
    </Screen>
  );
}
