import AppText from '../common/AppText';
import UnitSwitch from '../common/UnitSwitch';
import CourseTiles from './CourseTiles';
import FieldPanel from './FieldPanel';
import { t } from '../../i18n';
import { withDistanceText, withUnit, type FormatDraft } from '../../race/formatDraft';
import { problemMessages } from './problemMessages';

interface FormatFieldsProps {
  draft: FormatDraft;
  onChange: (draft: FormatDraft) => void;
  onFocus: (top: number) => void;
}

export default function FormatFields({ draft, onChange, onFocus }: FormatFieldsProps) {
  const problems = problemMessages(draft);
  return (
    <>
      <FieldPanel
        label={t('format.name')}
        value={draft.name}
        problem={problems.name}
        autoCapitalize="sentences"
        onFocus={onFocus}
        onChangeText={(name) => onChange({ ...draft, name })}
      />
      <FieldPanel
        label={t('format.distance')}
        value={draft.distanceText}
        problem={problems.distance}
        inputMode="decimal"
        unit={
          <UnitSwitch chosen={draft.unit} onChoose={(unit) => onChange(withUnit(draft, unit))} />
        }
        onFocus={onFocus}
        onChangeText={(text) => onChange(withDistanceText(draft, text))}
      />
      <FieldPanel
        label={t('format.interval')}
        value={draft.intervalText}
        problem={problems.interval}
        inputMode="numeric"
        unit={
          <AppText variant="strong" tone="quiet">
            {t('format.minutes')}
          </AppText>
        }
        onFocus={onFocus}
        onChangeText={(intervalText) => onChange({ ...draft, intervalText })}
      />
      <CourseTiles
        chosen={draft.courseType}
        onChoose={(courseType) => onChange({ ...draft, courseType })}
      />
    </>
  );
}
