import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  BottomBar,
  EmptyPlaceholder,
  FormLayout,
  IconAction,
  ListLayout,
  MessageBanner,
  ScrollLayout,
} from '../../../components/ui';
import { describeError } from '../../../locales/errorMessage';
import type { ScreenProps } from '../../../navigation/stack';
import { isRetryable } from '../../../services/apiError';
import { useSessionDetail } from '../queries';
import { InvitationCard } from '../sessions/InvitationCard';
import { RosterInstructions } from './RosterInstructions';
import { RosterPreview } from './RosterPreview';
import { useRosterImport } from './useRosterImport';

export function RosterImportScreen({ route, navigation }: ScreenProps<'RosterImport'>) {
  const { t } = useTranslation();
  const { sessionId } = route.params;
  const query = useSessionDetail(sessionId);
  const { outcome, preview, application, pickFile } = useRosterImport(sessionId);
  const session = query.data;
  const title = t('roster.title');
  if (!session) return <ScrollLayout title={title} query={query} />;

  if (!outcome) {
    const { error, variables: file, isPending } = preview;
    const retry = file && { label: t('common.retry'), onPress: () => preview.mutate(file) };
    return (
      <FormLayout
        title={title}
        toolbar={
          error && (
            <MessageBanner
              message={`${file?.name}\n${describeError(error)}`}
              action={isRetryable(error) ? retry : undefined}
            />
          )
        }
        footer={
          <ActionButton
            icon="cloud-upload"
            label={isPending ? t('roster.checking') : t('roster.pickFile')}
            isBusy={isPending}
            onPress={pickFile}
          />
        }>
        <RosterInstructions session={session} />
      </FormLayout>
    );
  }

  const { file, result } = outcome;
  const { newStudentCount, updatedStudentCount, newParentCount } = result.summary;
  if (result.applied) {
    return (
      <FormLayout
        title={title}
        footer={
          <ActionButton variant="secondary" label={t('common.done')} onPress={navigation.goBack} />
        }>
        <EmptyPlaceholder
          icon="checkmark-circle"
          tone="green"
          title={t('roster.appliedTitle')}
          hint={t('roster.appliedHint', { newStudentCount, updatedStudentCount, newParentCount })}
        />
        <InvitationCard session={session} />
      </FormLayout>
    );
  }

  const changeCount = newStudentCount + updatedStudentCount;
  const canApply = result.errorCount === 0 && changeCount > 0;
  return (
    <ListLayout
      title={t('roster.previewTitle')}
      trailing={
        canApply && (
          <IconAction
            icon="folder-open-outline"
            label={t('roster.pickAnotherFile')}
            disabled={application.isPending}
            onPress={pickFile}
          />
        )
      }>
      <RosterPreview sessionName={session.name} fileName={file.name} result={result} />
      <BottomBar>
        {canApply ? (
          <ActionButton
            label={t('roster.apply', { count: changeCount })}
            isBusy={application.isPending}
            onPress={() => application.mutate(file)}
          />
        ) : (
          <ActionButton label={t('roster.pickAnotherFile')} onPress={pickFile} />
        )}
      </BottomBar>
    </ListLayout>
  );
}
