import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import AppText from '../../components/common/AppText';
import Page from '../../components/common/Page';
import PillButton from '../../components/common/PillButton';
import SideBySide from '../../components/common/SideBySide';
import TopBar from '../../components/common/TopBar';
import FormatFields from '../../components/format/FormatFields';
import { useServices } from '../../hooks/useServices';
import { useStartRace } from '../../hooks/useStartRace';
import { useUnit } from '../../hooks/useUnit';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { draftOf, emptyDraft, looksTheSame, valuesOf, withClassic } from '../../race/formatDraft';
import { isAllGranted } from '../../race/readiness';
import UnsavedNotice from '../notices/UnsavedNotice';
import FormatOutlook from './FormatOutlook';

export default function FormatSetupScreen({ navigation }: ScreenProps<'FormatSetup'>) {
  const { stores, formats, permissions, toasts, dialogs } = useServices();
  const startRace = useStartRace();
  const unit = useUnit();
  const [savedDraft, setSavedDraft] = useState(() => {
    const { defaultFormat } = stores.format.getState();
    return defaultFormat ? draftOf(defaultFormat, defaultFormat.unit ?? unit) : emptyDraft(unit);
  });
  const [draft, setDraft] = useState(savedDraft);
  const format = valuesOf(draft);

  usePreventRemove(!looksTheSame(draft, savedDraft), ({ data }) => {
    // Only Start resets the stack, and it has saved the draft.
    if (data.action.type === 'RESET') return navigation.dispatch(data.action);
    void dialogs.confirm(t('format.discard', { returnObjects: true })).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  async function saveDraft(): Promise<boolean> {
    if (!format) return false;
    const saved = draftOf(format, draft.unit);
    setSavedDraft(saved);
    setDraft(saved);
    return formats.saveAsDefault(format);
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
          onPress={() => setDraft(withClassic(draft))}
        />
        <AppText variant="caption" tone="quiet">
          {t('format.classicHint')}
        </AppText>
      </SideBySide>
      <FormatFields draft={draft} onChange={setDraft} />
      <FormatOutlook format={format} unit={draft.unit} />
      <AppText variant="caption" tone="quiet" centred>
        {t('format.courseAdvice')}
      </AppText>
    </Page>
  );
}
