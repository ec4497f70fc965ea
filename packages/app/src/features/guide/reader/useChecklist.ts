import { useMemo } from 'react';
import { useRuntime } from '../../../runtime/useRuntime';
import { useSetting } from '../../../runtime/useSetting';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { defineChecklistSetting } from './sectionSettings';
import { toggleValue } from './toggleValue';

interface Checklist {
  checkedIndexes: number[];
  updatedAtMs: number;
  toggleItem: (blockIndex: number) => void;
  resetItems: () => void;
}

export function useChecklist(sectionId: string): Checklist {
  const { clock, settings } = useRuntime();
  const { runSave, showSnackbar } = useFeedback();
  const setting = useMemo(() => defineChecklistSetting(sectionId), [sectionId]);
  const [checklist, setChecklist] = useSetting(setting);

  function toggleItem(blockIndex: number): void {
    const checkedIndexes = toggleValue(checklist.checkedIndexes, blockIndex);
    runSave(() => settings.setValue(setting, { checkedIndexes, updatedAtMs: clock.getTimeMs() }));
  }

  function resetItems(): void {
    setChecklist(setting.defaultValue);
    showSnackbar({
      message: 'Checklist reset',
      action: { label: 'Undo', onPress: () => setChecklist(checklist) },
    });
  }

  return { ...checklist, toggleItem, resetItems };
}
