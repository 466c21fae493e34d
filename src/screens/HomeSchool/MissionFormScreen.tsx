import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showErrorMessage } from '../../components/feedback';
import { DiscardDraftButton } from '../../components/forms/DiscardDraftButton';
import { FormTextField } from '../../components/forms/FormTextField';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { AttachmentField } from '../../components/media/AttachmentField';
import { useAttachmentDraft } from '../../components/media/useAttachmentDraft';
import { ActionButton, FormLayout, ScrollLayout, Surface } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { ScreenProps } from '../../navigation/stack';
import { createStoredAttachment } from '../../offline/attachments';
import { convertToLocalSchedule, convertToMissionSchedule } from '../../rules/homeSchool';
import {
  createMission,
  editMission,
  type Mission,
  type MissionPlan,
  type MissionPlanWeek,
} from '../../services/missions';
import { splitAttachments } from './attachments';
import { MISSION_LIMITS, missionSchema, type MissionValues } from './missionForm';
import { PdfAttachmentField } from './PdfAttachmentField';
import { useMission, useMissionPlan } from './queries';
import { ScheduleFields } from './ScheduleFields';

export function MissionFormScreen({ route }: ScreenProps<'MissionForm'>) {
  const { t } = useTranslation();
  const { sessionId, weekNo, missionId } = route.params;
  const planQuery = useMissionPlan(sessionId);
  const missionQuery = useMission(missionId);
  const plan = planQuery.data;
  const week = plan?.weeks[weekNo - 1];
  const title = missionId ? t('homeSchool.form.editMission') : t('homeSchool.form.newMission');
  if (!plan || !week) return <ScrollLayout title={title} query={planQuery} />;
  if (missionId && !missionQuery.data) return <ScrollLayout title={title} query={missionQuery} />;
  return <MissionForm title={title} plan={plan} week={week} mission={missionQuery.data} />;
}

interface MissionFormProps {
  title: string;
  plan: MissionPlan;
  week: MissionPlanWeek;
  /** Absent for a new mission. */
  mission: Mission | undefined;
}

function MissionForm({ title, plan, week, mission }: MissionFormProps) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { id: sessionId, timeZone } = plan.session;
  const draftKey = `mission:${mission?.id ?? `${sessionId}:${week.weekNo}`}`;
  const { form, clearDraft, getIdempotencyKey } = useDraftForm({
    draftKey,
    schema: missionSchema,
    isEdit: mission !== undefined,
    defaultValues: {
      weekNo: mission?.weekNo ?? week.weekNo,
      title: mission?.title ?? '',
      body: mission?.body ?? '',
      schedule: convertToLocalSchedule(mission ?? week.defaultSchedule, timeZone),
    },
  });
  const stored = splitAttachments(mission?.attachments ?? []);
  const images = useAttachmentDraft(draftKey, stored.imageKeys.map(createStoredAttachment));
  const pdfs = useAttachmentDraft(
    `${draftKey}:pdf`,
    stored.pdfs.map(({ key }) => createStoredAttachment(key))
  );
  const { maxItems } = MISSION_LIMITS.attachmentKeys;

  function saveMission({ schedule, ...values }: MissionValues, attachmentKeys: string[]) {
    const content = { ...values, ...convertToMissionSchedule(schedule, timeZone), attachmentKeys };
    return mission
      ? editMission(mission.id, content)
      : createMission({ ...content, sessionId }, { idempotencyKey: getIdempotencyKey() });
  }

  const saving = useApiMutation({
    send: (values: MissionValues) =>
      images.sendWithKeys((imageKeys) =>
        pdfs.sendWithKeys((pdfKeys) => saveMission(values, [...imageKeys, ...pdfKeys]))
      ),
    refreshes: ['mission'],
    successMessage: mission ? t('common.saved') : t('homeSchool.form.created'),
    onSuccess: clearDraft,
  });

  /** A date field cannot take the focus, so its error may be off screen. */
  function reportScheduleError({ schedule }: FieldErrors<MissionValues>) {
    if (schedule?.message) showErrorMessage(schedule.message);
  }

  function discardMission() {
    clearDraft();
    images.discardAll();
    pdfs.discardAll();
    closeScreen();
  }

  return (
    <FormLayout
      title={title}
      trailing={<DiscardDraftButton onDiscard={discardMission} />}
      footer={
        <ActionButton
          label={mission ? t('common.save') : t('homeSchool.form.create')}
          isBusy={saving.isPending}
          onPress={form.handleSubmit(
            (values) => saving.mutate(values, { onSuccess: closeScreen }),
            reportScheduleError
          )}
        />
      }>
      <Surface>
        <FormTextField
          control={form.control}
          name="title"
          label={t('homeSchool.form.title')}
          limits={MISSION_LIMITS.title}
          returnKeyType="next"
        />
        <FormTextField
          multiline
          control={form.control}
          name="body"
          label={t('homeSchool.form.body')}
          placeholder={t('homeSchool.form.bodyHint')}
          limits={MISSION_LIMITS.body}
        />
      </Surface>
      <ScheduleFields control={form.control} plan={plan} missionId={mission?.id} />
      <AttachmentField draft={images} maxCount={maxItems - pdfs.attachments.length} />
      <PdfAttachmentField
        draft={pdfs}
        storedFiles={stored.pdfs}
        maxCount={maxItems - images.attachments.length}
      />
    </FormLayout>
  );
}
