import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { locationSettingsPage } from '../../race/readiness';
import { space } from '../../theme/measures';
import type { PermissionStatus, SettingsPage } from '../../types/permissions';
import Icon, { type IconName } from '../common/Icon';
import IconLabel from '../common/IconLabel';
import IconRow from '../common/IconRow';
import Tappable from '../common/Tappable';

interface PermissionRowProps {
  permission: keyof PermissionStatus;
  status: PermissionStatus['location'];
  onOpenSettings: (page: SettingsPage) => void;
}

const ROWS: Record<keyof PermissionStatus, { icon: IconName; page?: SettingsPage }> = {
  location: { icon: 'navigate' },
  backgroundLocation: { icon: 'lock-closed' },
  notifications: { icon: 'notifications', page: 'notifications' },
  exactAlarms: { icon: 'alarm', page: 'exactAlarms' },
  unrestrictedBattery: { icon: 'battery-half', page: 'battery' },
};

const LOOKS = {
  granted: { icon: 'checkmark-circle', tone: 'green' },
  unasked: { icon: 'ellipse-outline', tone: 'quiet' },
  refused: { icon: 'close-circle', tone: 'warning' },
} as const;

/** A refused permission's row leads to the system setting that mends it. */
export default function PermissionRow({ permission, status, onOpenSettings }: PermissionRowProps) {
  const { icon, page } = ROWS[permission];
  const look = status === 'granted' || status === 'unasked' ? status : 'refused';
  const name = t(`permissions.row.${permission}.name`);
  const statusText = t(`permissions.status.${status}`);

  const row = (
    <IconRow
      icon={icon}
      title={name}
      detail={t(`permissions.row.${permission}.why`)}
      control={look === 'refused' && <Icon name="open-outline" tone="quiet" />}
    >
      <View style={styles.status}>
        <IconLabel {...LOOKS[look]} text={statusText} />
      </View>
    </IconRow>
  );
  if (look !== 'refused') return row;
  return (
    <Tappable
      label={t('permissions.changeLabel', { name, status: statusText })}
      onPress={() => onOpenSettings(page ?? locationSettingsPage(status))}
    >
      {row}
    </Tappable>
  );
}

const styles = StyleSheet.create({ status: { marginTop: space.tight } });
