import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '../../components/forms/DateTimeField';
import { PickerField, showMenu, Surface } from '../../components/ui';
import { formatDate } from '../../locales/format';
import { convertToLocalSchedule, type LocalSchedule } from '../../rules/homeSchool';
import type { MissionPlan } from '../../services/missions';
import { formatWeek } from './labels';
import type { MissionValues } from './missionForm';

interface ScheduleFieldsProps {
  control: Control<MissionValues>;
  plan: MissionPlan;
  /** The mission being edited, whose own week stays available. */
  missionId: string | undefined;
}

/** The week and the dates of a mission. Choosing a week fills in its default dates. */
export function ScheduleFields({ control, plan, missionId }: ScheduleFieldsProps) {
  const { t } = useTranslation();
  const { timeZone, homeSchoolEnd } = plan.session;
  const weekField = useController({ control, name: 'weekNo' }).field;
  const { field, fieldState } = useController({ control, name: 'schedule' });

  const weekOptions = plan.weeks
    .filter(({ mission }) => !mission || mission.id === missionId)
    .map(({ weekNo, defaultSchedule }) => ({
      label: formatWeek(weekNo),
      detail: formatDate(defaultSchedule.opensAt, 'dateWithWeekday', timeZone),
      isSelected: weekNo === weekField.value,
      onSelect: () => {
        if (weekNo === weekField.value) return;
        weekField.onChange(weekNo);
        field.onChange(convertToLocalSchedule(defaultSchedule, timeZone));
      },
    }));

  const buildFieldProps = (name: keyof LocalSchedule) => ({
    label: t(`homeSchool.form.${name}`),
    value: field.value[name],
    onChange: (value: string) => field.onChange({ ...field.value, [name]: value }),
  });

  return (
    <Surface>
      <PickerField
        label={t('homeSchool.form.week')}
        valueText={formatWeek(weekField.value)}
        onPress={() => showMenu(t('homeSchool.form.week'), weekOptions)}
      />
      <DateTimeField mode="date" maximum={homeSchoolEnd} {...buildFieldProps('opensDate')} />
      <DateTimeField
        mode="time"
        hint={t('homeSchool.form.opensHint')}
        {...buildFieldProps('opensTime')}
      />
      <DateTimeField mode="date" maximum={homeSchoolEnd} {...buildFieldProps('dueDate')} />
      <DateTimeField
        mode="time"
        hint={t('homeSchool.form.dueHint')}
        error={fieldState.error?.message}
        {...buildFieldProps('dueTime')}
      />
    </Surface>
  );
}
