import { ActivityIndicator, StyleSheet } from 'react-native';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import IconLabel from '../../components/common/IconLabel';
import RouteSketch from '../../components/runs/RouteSketch';
import { useLoaded } from '../../hooks/useLoaded';
import { usePalette } from '../../hooks/usePalette';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';

interface RoutePanelProps {
  runId: string;
  yardsStarted: number;
}

export default function RoutePanel({ runId, yardsStarted }: RoutePanelProps) {
  const { history, StreetMap } = useServices();
  const palette = usePalette();
  const route = useLoaded(history.loadRoute, runId);

  if (route.status === 'unsaved') return null;
  if (route.status === 'loading') {
    return (
      <Card style={styles.square}>
        <ActivityIndicator color={palette.quiet} />
      </Card>
    );
  }

  const start = route.status === 'ready' && route.value[0]?.[0];
  if (!start) {
    return (
      <Card>
        <IconLabel
          icon="map-outline"
          tone="quiet"
          variant="body"
          text={t(route.status === 'failed' ? 'runs.routeFailed' : 'runs.noRoute')}
        />
      </Card>
    );
  }

  const Drawing = StreetMap ?? RouteSketch;
  return (
    <>
      <Card accessible role="img" aria-label={t('runs.route')} style={styles.square}>
        <Drawing lines={route.value} start={start} colour={palette.orange} />
      </Card>
      <AppText variant="caption" tone="quiet" centred>
        {t('runs.yardsDrawn', { drawn: route.value.length, started: yardsStarted })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  square: { aspectRatio: 1, padding: 0, justifyContent: 'center', overflow: 'hidden' },
});
