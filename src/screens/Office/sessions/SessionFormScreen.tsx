import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '../../../components/forms/DateTimeField';
import { EditFormLayout } from '../../../components/forms/EditFormLayout';
import { FormTextField } from '../../../components/forms/FormTextField';
import { ScrollLayout, Surface } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/stack';
import { createSession, editSession } from '../../../services/sessions';
import { useSessionDetail, useSessionList } from '../queries';
import { useRecordForm } from '../useRecordForm';
import {
  buildNewSessionValues,
  buildSessionInput,
  buildSessionValues,
  computeDefaultCampEnd,
  describeSessionError,
  sessionSchema,
  type SessionValues,
} from './sessionForm';

export function SessionFormScreen({ route }: ScreenProps<'OfficeSessionForm'>) {
  const { t } = useTranslation();
  const { sessionId } = route.params;
  const detail = useSessionDetail(sessionId);
  const list = useSessionList();
  const title = sessionId ? t('office.sessions.edit') : t('office.sessions.new');
  const query = sessionId ? detail : list.query;
  if (!query.data) return <ScrollLayout title={title} query={query} />;
  const defaultValues = detail.data
    ? buildSessionValues(detail.data)
    : buildNewSessionValues(list.items[0]);
  return <SessionForm sessionId={sessionId} title={title} defaultValues={defaultValues} />;
}

interface SessionFormProps {
  sessionId: string | undefined;
  title: string;
  defaultValues: SessionValues;
}

function SessionForm({ sessionId, title, defaultValues }: SessionFormProps) {
  const { t } = useTranslation();
  const { form, layoutProps } = useRecordForm({
    draftKey: `office-session:${sessionId ?? 'new'}`,
    schema: sessionSchema,
    isEdit: sessionId !== undefined,
    defaultValues,
    save: (values, options) =>
      sessionId
        ? editSession(sessionId, buildSessionInput(values))
        : createSession(buildSessionInput(values), options),
    fieldsByErrorCode: {
      invalid_camp_dates: 'campEnd',
      camp_dates_exclude_allowance: 'campEnd',
      camp_dates_exclude_lesson: 'campEnd',
      camp_dates_exclude_mission: 'campEnd',
      invalid_time_zone: 'timeZone',
    },
    describeSaveError: describeSessionError,
  });
  const { control } = form;
  const campStart = useController({ control, name: 'campStart' });
  const campEnd = useController({ control, name: 'campEnd' });

  function changeCampStart(date: string) {
    campStart.field.onChange(date);
    if (campEnd.field.value < date) campEnd.field.onChange(computeDefaultCampEnd(date));
  }

  return (
    <EditFormLayout title={title} {...layoutProps}>
      <Surface>
        <FormTextField
          control={control}
          name="name"
          label={t('office.sessions.name')}
          placeholder={t('office.sessions.nameExample')}
        />
        <DateTimeField
          mode="date"
          label={t('office.sessions.campStart')}
          value={campStart.field.value}
          onChange={changeCampStart}
        />
        <DateTimeField
          mode="date"
          label={t('office.sessions.campEnd')}
          hint={sessionId ? t('office.sessions.campEndEditHint') : t('office.sessions.campEndHint')}
          value={campEnd.field.value}
          minimum={campStart.field.value}
          onChange={campEnd.field.onChange}
          error={campEnd.fieldState.error?.message}
        />
        <FormTextField
          control={control}
          name="weeklyAllowance"
          label={t('office.sessions.weeklyAllowance')}
          hint={t('office.sessions.weeklyAllowanceHint')}
          keyboardType="number-pad"
        />
      </Surface>
      <Surface>
        <FormTextField
          control={control}
          name="coordinates"
          returnKeyType="next"
          label={t('office.sessions.coordinates')}
          hint={t('office.sessions.coordinatesHint')}
          placeholder={t('office.sessions.coordinatesExample')}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="address"
          returnKeyType="next"
          label={t('office.optional', { label: t('office.sessions.address') })}
        />
        <FormTextField
          control={control}
          name="emergencyPhone"
          label={t('office.optional', { label: t('office.sessions.emergencyPhone') })}
          keyboardType="phone-pad"
        />
        <FormTextField
          control={control}
          name="timeZone"
          label={t('office.sessions.timeZone')}
          hint={t('office.sessions.timeZoneHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Surface>
    </EditFormLayout>
  );
}
