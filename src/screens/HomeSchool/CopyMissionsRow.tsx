import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { showErrorMessage, showSuccess } from '../../components/feedback';
import { IconTile, RowGroup, showConfirmation, showMenu, SummaryRow } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { formatDate, joinDetails } from '../../locales/format';
import { copyMissions, type MissionPlan, type MissionSource } from '../../services/missions';
import { palette } from '../../theme/tokens';

/** Shows nothing unless an earlier session has missions. */
export function CopyMissionsRow({ plan }: { plan: MissionPlan }) {
  const { t } = useTranslation();
  const copying = useApiMutation({
    send: (sourceSessionId: string) =>
      copyMissions(
        { sourceSessionId, sessionId: plan.session.id },
        { idempotencyKey: randomUUID() }
      ),
    refreshes: ['mission'],
    onSuccess: ({ copiedWeekNos }) => {
      if (copiedWeekNos.length === 0) showErrorMessage(t('homeSchool.plan.nothingCopied'));
      else showSuccess(t('homeSchool.plan.copied', { count: copiedWeekNos.length }));
    },
  });
  if (plan.copySources.length === 0) return null;

  function confirmCopy({ sessionId, name }: MissionSource) {
    showConfirmation({
      title: t('homeSchool.plan.copyTitle', { name }),
      message: t('homeSchool.plan.copyMessage'),
      confirmLabel: t('homeSchool.plan.copyConfirm'),
      onConfirm: () => copying.mutate(sessionId),
    });
  }

  const options = plan.copySources.map((source) => ({
    label: source.name,
    detail: joinDetails(
      t('homeSchool.plan.missionCount', { count: source.missionCount }),
      formatDate(source.campStart, 'dateWithYear')
    ),
    onSelect: () => confirmCopy(source),
  }));
  return (
    <RowGroup>
      <SummaryRow
        leading={<IconTile icon="copy" tone="violet" size={40} />}
        title={t('homeSchool.plan.copy')}
        subtitle={t('homeSchool.plan.copyHint')}
        trailing={
          copying.isPending ? <ActivityIndicator aria-hidden color={palette.muted} /> : undefined
        }
        disabled={copying.isPending}
        onPress={() => showMenu(t('homeSchool.plan.copy'), options)}
      />
    </RowGroup>
  );
}
