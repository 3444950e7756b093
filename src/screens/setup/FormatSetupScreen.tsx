import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import AppText from '../../components/common/AppText';
import Page from '../../components/common/Page';
import PillButton from '../../components/common/PillButton';
import SideBySide from '../../components/common/SideBySide';
import TopBar from '../../components/common/TopBar';
import FormatFields from '../../components/format/FormatFields';
import { useFieldReveal } from '../../hooks/useFieldReveal';
import { useServices } from '../../hooks/useServices';
import { useStartRace } from '../../hooks/useStartRace';
import { useUnit } from '../../hooks/useUnit';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import {
  draftOf,
  emptyDraft,
  valuesOf,
  withClassic,
  type FormatDraft,
} from '../../race/formatDraft';
import { isAllGranted } from '../../race/readiness';
import UnsavedNotice from '../notices/UnsavedNotice';
import FormatOutlook from './FormatOutlook';

export default function FormatSetupScreen({ navigation }: ScreenProps<'FormatSetup'>) {
  const { stores, formats, permissions, toasts, dialogs } = useServices();
  const startRace = useStartRace();
  const unit = useUnit();
  const { scrollRef, reveal } = useFieldReveal();
  const [isEdited, setIsEdited] = useState(false);
  const [draft, setDraft] = useState(() => {
    const { defaultFormat } = stores.format.getState();
    return defaultFormat ? draftOf(defaultFormat, unit) : emptyDraft(unit);
  });
  const format = valuesOf(draft);

  usePreventRemove(isEdited, ({ data }) => {
    // Only Start resets the stack, and it has saved the draft.
    if (data.action.type === 'RESET') return navigation.dispatch(data.action);
    void dialogs.confirm(t('format.discard', { returnObjects: true })).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  function edit(next: FormatDraft): void {
    setDraft(next);
    setIsEdited(true);
  }

  async function saveDraft(): Promise<boolean> {
    setIsEdited(false);
    return format !== null && formats.saveAsDefault(format);
  }

  async function save(): Promise<void> {
    if (await saveDraft()) toasts.show('success', t('format.saved'));
  }

  async function start(): Promise<void> {
    await saveDraft();
    const status = await permissions.refresh();
    if (status && isAllGranted(status)) await startRace();
    else navigation.navigate('Permissions');
  }

  return (
    <Page
      scrollRef={scrollRef}
      top={<TopBar title={t('format.title')} onBack={() => navigation.goBack()} />}
      footer={
        <SideBySide leastWidth={60}>
          <PillButton
            tall
            label={t('format.save')}
            disabled={!format}
            onPress={() => void save()}
          />
          <PillButton
            look="orange"
            label={t('format.start')}
            disabled={!format}
            onPress={() => void start()}
          />
        </SideBySide>
      }
    >
      <UnsavedNotice />
      <SideBySide leastWidth={120}>
        <PillButton
          look="outlined"
          icon="flash"
          label={t('format.classic')}
          onPress={() => edit(withClassic(draft))}
        />
        <AppText variant="caption" tone="quiet">
          {t('format.classicHint')}
        </AppText>
      </SideBySide>
      <FormatFields draft={draft} onChange={edit} onFocus={reveal} />
      <FormatOutlook format={format} unit={unit} />
    </Page>
  );
}
