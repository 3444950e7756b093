import DeletableRow from '../../components/runs/DeletableRow';
import RunCard from '../../components/runs/RunCard';
import { useRunWords } from '../../hooks/useRunWords';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { Run } from '../../types/race';

interface HistoryRowProps {
  run: Run;
  isPinned?: boolean;
  onOpen: (run: Run) => void;
}

export default function HistoryRow({ run, isPinned = false, onOpen }: HistoryRowProps) {
  const { deleter, dialogs } = useServices();
  const { start, distance, summary } = useRunWords(run, { asBest: isPinned });

  async function confirmDelete(): Promise<void> {
    const question = t('runs.delete', { returnObjects: true, summary });
    if (await dialogs.confirm(question)) await deleter.deleteRun(run);
  }

  return (
    <DeletableRow
      label={isPinned ? `${t('common.personalBest')}: ${summary}` : summary}
      onPress={() => onOpen(run)}
      onDelete={() => void confirmDelete()}
    >
      <RunCard run={run} start={start} distance={distance} />
    </DeletableRow>
  );
}
