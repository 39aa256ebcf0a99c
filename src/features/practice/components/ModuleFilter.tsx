import { ChipFilter } from '@/components/ui/ChipFilter';

interface ModuleFilterProps {
  modules: { id: string; name: string }[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function ModuleFilter({ modules, selectedIds, onChange }: ModuleFilterProps) {
  return (
    <ChipFilter
      title="Modules"
      values={modules.map(({ id }) => id)}
      labels={Object.fromEntries(modules.map(({ id, name }) => [id, name]))}
      selectedValues={selectedIds}
      onChange={onChange}
    />
  );
}
