import { useState } from 'react';
import { t } from '../../i18n';
import {
  isUnfinishable,
  nameOf,
  withDistanceText,
  withUnit,
  type FormatDraft,
  type FormatField,
} from '../../race/formatDraft';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import UnitSwitch from '../common/UnitSwitch';
import CourseTiles from './CourseTiles';
import FieldPanel from './FieldPanel';
import { problemMessages } from './problemMessages';

interface FormatFieldsProps {
  draft: FormatDraft;
  onChange: (draft: FormatDraft) => void;
}

export default function FormatFields({ draft, onChange }: FormatFieldsProps) {
  const [typedIn, setTypedIn] = useState(new Set<FormatField>());
  const problems = problemMessages(draft, typedIn);

  function type(field: FormatField, next: FormatDraft): void {
    setTypedIn(new Set(typedIn).add(field));
    onChange(next);
  }

  return (
    <>
      <FieldPanel
        label={t('format.name')}
        value={nameOf(draft)}
        problem={problems.name}
        autoCapitalize="sentences"
        onChangeText={(name) => type('name', { ...draft, name })}
      />
      <FieldPanel
        label={t('format.distance')}
        value={draft.distanceText}
        problem={problems.distance}
        inputMode="decimal"
        unit={
          <UnitSwitch chosen={draft.unit} onChoose={(unit) => onChange(withUnit(draft, unit))} />
        }
        onChangeText={(text) => type('distance', withDistanceText(draft, text))}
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
        onChangeText={(intervalText) => type('interval', { ...draft, intervalText })}
      />
      {isUnfinishable(draft) && (
        <Banner
          icon="warning"
          tone="warning"
          {...t('format.unfinishable', { returnObjects: true })}
        />
      )}
      <CourseTiles
        chosen={draft.courseType}
        onChoose={(courseType) => onChange({ ...draft, courseType })}
      />
    </>
  );
}
