import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import PillButton from '../../components/common/PillButton';
import ProgressBar from '../../components/common/ProgressBar';
import SideBySide from '../../components/common/SideBySide';
import ResultCard from '../../components/runs/ResultCard';
import { useRun } from '../../hooks/useRuns';
import { useServices } from '../../hooks/useServices';
import { useSlice } from '../../hooks/useSlice';
import { useUnit } from '../../hooks/useUnit';
import { t } from '../../i18n';
import type { Transfer } from '../../stores/transferStore';
import { space } from '../../theme/measures';
import type { Run } from '../../types/race';

/** What Race over and Run detail both offer. */
export default function RunActions({ run }: { run: Run }) {
  const { exporter, health, stores } = useServices();
  const unit = useUnit();
  const isInHealth = Boolean(useRun(run.id)?.healthSavedAt);
  const card = useRef<View>(null);
  const transfer = useSlice(stores.transfers, ({ byRunId }) => byRunId[run.id]);
  const isBusy = transfer !== undefined;

  return (
    <View style={styles.actions}>
      <View aria-hidden style={styles.unseen}>
        <ResultCard ref={card} run={run} unit={unit} />
      </View>
      {transfer && <TransferProgress {...transfer} />}
      <PillButton
        icon="share-outline"
        label={t('runs.export.card')}
        disabled={isBusy}
        onPress={() => void exporter.shareCard(run, card)}
      />
      <SideBySide leastWidth={120}>
        {(['fit', 'gpx'] as const).map((kind) => (
          <PillButton
            key={kind}
            label={t(`runs.export.${kind}`)}
            disabled={isBusy}
            onPress={() => void exporter.shareTrack(run, kind)}
          />
        ))}
      </SideBySide>
      {health.isAvailable && (
        <PillButton
          icon={isInHealth ? 'checkmark-circle' : 'heart'}
          label={t(isInHealth ? 'runs.export.healthSaved' : 'runs.export.health')}
          disabled={isBusy || isInHealth}
          onPress={() => void health.save(run)}
        />
      )}
    </View>
  );
}

function TransferProgress({ to, percent }: Transfer) {
  const label = t(`runs.export.progress.${to}`, { percent });
  return (
    <>
      <AppText variant="caption" tone="quiet" centred>
        {label}
      </AppText>
      <ProgressBar label={label} percent={percent} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.medium },
  // The card must be laid out and opaque to be captured, so it waits off the screen.
  unseen: { position: 'absolute', left: -5000, bottom: 0 },
});
