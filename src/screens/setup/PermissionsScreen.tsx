import AppText from '../../components/common/AppText';
import EmptyNote from '../../components/common/EmptyNote';
import Page from '../../components/common/Page';
import PillButton from '../../components/common/PillButton';
import RowsCard from '../../components/common/RowsCard';
import TopBar from '../../components/common/TopBar';
import PermissionRow from '../../components/permissions/PermissionRow';
import { useServices } from '../../hooks/useServices';
import { useSlice } from '../../hooks/useSlice';
import { useStartRace } from '../../hooks/useStartRace';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { hasQuestionsToAsk } from '../../race/readiness';
import BellNotices from '../notices/BellNotices';
import LocationNotice from '../notices/LocationNotice';

const PERMISSIONS = [
  'location',
  'backgroundLocation',
  'notifications',
  'exactAlarms',
  'unrestrictedBattery',
] as const;

export default function PermissionsScreen({ navigation }: ScreenProps<'Permissions'>) {
  const { stores, permissions } = useServices();
  const startRace = useStartRace();
  const status = useSlice(stores.permissions, (state) => state.status);
  const top = <TopBar title={t('permissions.title')} onBack={() => navigation.goBack()} />;
  const ask = () => void permissions.request();

  if (!status) {
    return (
      <Page
        top={top}
        footer={<PillButton look="orange" label={t('common.tryAgain')} onPress={ask} />}
      >
        <EmptyNote
          icon="warning"
          sentence={t('permissions.unreadable.title')}
          detail={t('permissions.unreadable.detail')}
        />
      </Page>
    );
  }

  const mustAsk = hasQuestionsToAsk(status);
  const rows = PERMISSIONS.flatMap((permission) => {
    const answer = status[permission];
    return answer ? [{ permission, status: answer }] : [];
  });

  return (
    <Page
      top={top}
      footer={
        mustAsk ? (
          <PillButton look="orange" label={t('permissions.continue')} onPress={ask} />
        ) : (
          <PillButton
            look="orange"
            label={t('permissions.startRace')}
            disabled={status.location !== 'granted'}
            onPress={() => void startRace()}
          />
        )
      }
    >
      {!mustAsk && <LocationNotice />}
      {!mustAsk && status.location === 'granted' && <BellNotices />}
      <AppText role="heading" variant="heading">
        {t('permissions.heading')}
      </AppText>
      <AppText tone="quiet">{t('permissions.reason')}</AppText>
      <RowsCard>
        {rows.map((row) => (
          <PermissionRow
            key={row.permission}
            {...row}
            onOpenSettings={(page) => void permissions.openSettings(page)}
          />
        ))}
      </RowsCard>
    </Page>
  );
}
