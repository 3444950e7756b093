import SectionTitle from '../../components/common/SectionTitle';
import Tappable from '../../components/common/Tappable';
import RunCard from '../../components/runs/RunCard';
import { useRunWords } from '../../hooks/useRunWords';
import { t } from '../../i18n';
import type { Run } from '../../types/race';

interface LastRunProps {
  run: Run;
  onOpen: () => void;
}

export default function LastRun({ run, onOpen }: LastRunProps) {
  const { start, distance, summary } = useRunWords(run);
  return (
    <>
      <SectionTitle text={t('home.lastRun')} />
      <Tappable label={summary} onPress={onOpen}>
        <RunCard run={run} start={start} distance={distance} />
      </Tappable>
    </>
  );
}
