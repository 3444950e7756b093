import { useContext } from 'react';
import PillButton from '../../components/common/PillButton';
import { t } from '../../i18n';
import { OpenQuitSheet } from './QuitSheetHost';

export default function QuitRace() {
  const openSheet = useContext(OpenQuitSheet);
  return <PillButton look="bare" label={t('race.quit.action')} onPress={openSheet} />;
}
