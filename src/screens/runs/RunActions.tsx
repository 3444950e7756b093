import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import PillButton from '../../components/common/PillButton';
import ProgressBar from '../../components/common/ProgressBar';
import SideBySide from '../../components/common/SideBySide';
import ResultCard from '../../components/runs/ResultCard';
import { useRun } from '../../hooks/useRuns';
import { useServices } from '../../hooks/useServices';
import { useUnit } from '../../hooks/useUnit';
import { t } from '../../i18n';
import { space } from '../../theme/measures';
import type { Run } from '../../types/race';

type Work = (onProgress: (share: number) => void) => Promise<void>;

/** What Race over and Run detail both offer. */
export default function RunActions({ run }: { run: Run }) {
  const { exporter, health } = useServices();
  const unit = useUnit();
  const isInHealth = Boolean(useRun(run.id)?.healthSavedAt);
  const card = useRef<View>(null);
  const [percent, setPercent] = useState<number | null>(null);
  const isBusy = percent !== null;

  async function perform(work: Work): Promise<void> {
    setPercent(0);
    await work((share) => setPercent(Math.floor(share * 100)));
    setPercent(null);
  }

  return (
    <View style={styles.actions}>
      <View aria-hidden style={styles.unseen}>
        <ResultCard ref={card} run={run} unit={unit} />
      </View>
      {isBusy && (
        <>
          <AppText variant="caption" tone="quiet" centred>
            {t('runs.export.progress', { percent })}
          </AppText>
          <ProgressBar label={t('runs.export.progress', { percent })} percent={percent} />
        </>
      )}
      <PillButton
        icon="share-outline"
        label={t('runs.export.card')}
        disabled={isBusy}
        onPress={() => void perform(() => exporter.shareCard(run, card))}
      />
      <SideBySide leastWidth={120}>
        {(['fit', 'gpx'] as const).map((kind) => (
          <PillButton
            key={kind}
            label={t(`runs.export.${kind}`)}
            disabled={isBusy}
            onPress={() => void perform((onProgress) => exporter.shareTrack(run, kind, onProgress))}
          />
        ))}
      </SideBySide>
      {health.isAvailable && (
        <PillButton
          icon={isInHealth ? 'checkmark-circle' : 'heart'}
          label={t(isInHealth ? 'runs.export.healthSaved' : 'runs.export.health')}
          disabled={isBusy || isInHealth}
          onPress={() => void perform((onProgress) => health.save(run, onProgress))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.medium },
  // The card must be laid out and opaque to be captured, so it waits off the screen.
  unseen: { position: 'absolute', left: -5000, bottom: 0 },
});
