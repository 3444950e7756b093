import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import type { IconName } from '../../components/common/Icon';
import IconRow from '../../components/common/IconRow';
import Page from '../../components/common/Page';
import RowsCard from '../../components/common/RowsCard';
import SectionTitle from '../../components/common/SectionTitle';
import Tappable from '../../components/common/Tappable';
import TopBar from '../../components/common/TopBar';
import UnitSwitch from '../../components/common/UnitSwitch';
import SwitchRow from '../../components/settings/SwitchRow';
import VolumeRow from '../../components/settings/VolumeRow';
import { useServices } from '../../hooks/useServices';
import { useSlice } from '../../hooks/useSlice';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { isRaceUnderWay } from '../../race/liveRace';
import UnsavedNotice from '../notices/UnsavedNotice';

export default function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { stores, settings, cues, eraser, dialogs, phoneInfo } = useServices();
  const current = useSlice(stores.settings, (state) => state);
  const isRacing = useSlice(stores.race, ({ live }) => isRaceUnderWay(live));
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeleteAll(): Promise<void> {
    const question = t('settings.confirmDelete', { returnObjects: true });
    if (!(await dialogs.confirm(question))) return;
    setIsDeleting(true);
    await eraser.deleteAllData();
    setIsDeleting(false);
  }

  const switchFor = (name: 'voice' | 'haptics' | 'analytics', icon: IconName) => (
    <SwitchRow
      icon={icon}
      title={t(`settings.${name}.title`)}
      detail={t(`settings.${name}.detail`)}
      isOn={current[name]}
      onChange={(isOn) => settings.change({ [name]: isOn })}
    />
  );

  return (
    <Page top={<TopBar title={t('settings.title')} onBack={() => navigation.goBack()} />}>
      <UnsavedNotice />
      <SectionTitle text={t('settings.display')} />
      <RowsCard>
        <IconRow
          icon="speedometer"
          title={t('settings.units')}
          control={
            <UnitSwitch chosen={current.unit} onChoose={(unit) => settings.change({ unit })} />
          }
        />
      </RowsCard>

      <SectionTitle text={t('settings.cues')} />
      <RowsCard>
        {switchFor('voice', 'chatbubble')}
        {switchFor('haptics', 'phone-portrait')}
        <VolumeRow
          volume={current.volume}
          onChange={(volume) => settings.change({ volume })}
          onSet={() => void cues.playSample('oneMinute')}
        />
      </RowsCard>

      <SectionTitle text={t('settings.privacy.title')} />
      <Card>
        <AppText tone="quiet">{t('settings.privacy.statement')}</AppText>
      </Card>

      <SectionTitle text={t('settings.data')} />
      <RowsCard>
        {switchFor('analytics', 'stats-chart')}
        <Tappable
          label={t('settings.deleteAll')}
          disabled={isRacing || isDeleting}
          onPress={() => void confirmDeleteAll()}
        >
          <IconRow
            icon="trash"
            tone={isRacing ? 'quiet' : 'error'}
            title={t(isDeleting ? 'settings.deleting' : 'settings.deleteAll')}
            control={isDeleting && <ActivityIndicator />}
            detail={isRacing ? t('settings.notDuringRace') : undefined}
          />
        </Tappable>
      </RowsCard>

      <AppText variant="caption" tone="quiet" centred>
        {t('settings.version', { version: phoneInfo.appVersion })}
      </AppText>
    </Page>
  );
}
