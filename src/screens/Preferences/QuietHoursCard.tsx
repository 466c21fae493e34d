import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '../../components/forms/DateTimeField';
import {
  ActionButton,
  IconTile,
  MessageBanner,
  ModalSheet,
  RowGroup,
  SummaryRow,
  ToggleRow,
} from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { saveQuietHours } from '../../context/profile';
import { useApiMutation } from '../../hooks/useApiMutation';
import { formatTimeOfDay } from '../../locales/format';
import type { QuietHours } from '../../services/quietHours';

type Period = Pick<QuietHours, 'start' | 'end'>;

const DEFAULT_PERIOD: Period = { start: '22:00', end: '07:00' };

const getPhoneTimeZone = () => getCalendars()[0]?.timeZone ?? 'UTC';

/** Stores `period` in the phone's time zone. Undefined turns quiet hours off. */
function savePeriod(period: Period | undefined) {
  return saveQuietHours(period && { ...period, timeZone: getPhoneTimeZone() });
}

export function QuietHoursCard() {
  const { t } = useTranslation();
  const { quietHours } = useCurrentUser();
  const [isEditing, setIsEditing] = useState(false);
  const saving = useApiMutation({ send: savePeriod });
  const period = saving.isPending ? saving.variables : quietHours;
  return (
    <>
      <RowGroup>
        <ToggleRow
          leading={<IconTile icon="moon" tone="violet" size={36} />}
          title={t('preferences.quietHours')}
          subtitle={t('preferences.quietHoursHint')}
          value={period !== undefined}
          disabled={saving.isPending}
          onChange={(isEnabled) => saving.mutate(isEnabled ? DEFAULT_PERIOD : undefined)}
        />
        {period && (
          <SummaryRow
            leading={<IconTile icon="time" tone="navy" size={36} />}
            title={`${formatTimeOfDay(period.start)} – ${formatTimeOfDay(period.end)}`}
            subtitle={t('preferences.urgentException')}
            onPress={() => setIsEditing(true)}
          />
        )}
      </RowGroup>
      {quietHours && quietHours.timeZone !== getPhoneTimeZone() && (
        <MessageBanner
          tone="amber"
          icon="globe-outline"
          message={t('preferences.otherTimeZone', { timeZone: quietHours.timeZone })}
          action={{
            label: t('preferences.usePhoneTime'),
            onPress: () => saving.mutate(quietHours),
          }}
        />
      )}
      {period && isEditing && (
        <PeriodSheet initialPeriod={period} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

function PeriodSheet({ initialPeriod, onClose }: { initialPeriod: Period; onClose: () => void }) {
  const { t } = useTranslation();
  const [start, setStart] = useState(initialPeriod.start);
  const [end, setEnd] = useState(initialPeriod.end);
  const saving = useApiMutation({
    send: savePeriod,
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });
  const isEmpty = start === end;
  return (
    <ModalSheet
      isOpen
      title={t('preferences.quietHours')}
      onClose={onClose}
      footer={
        <ActionButton
          label={t('common.save')}
          disabled={isEmpty}
          isBusy={saving.isPending}
          onPress={() => saving.mutate({ start, end })}
        />
      }>
      <DateTimeField mode="time" label={t('preferences.start')} value={start} onChange={setStart} />
      <DateTimeField
        mode="time"
        label={t('preferences.end')}
        value={end}
        hint={t('preferences.periodHint')}
        error={isEmpty ? t('preferences.errors.empty_quiet_hours') : undefined}
        onChange={setEnd}
      />
    </ModalSheet>
  );
}
