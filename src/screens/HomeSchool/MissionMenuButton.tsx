import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { confirmDeletion } from '../../components/feedback';
import { IconAction, showMenu } from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { canDeleteMission, countAnswers } from '../../rules/homeSchool';
import { removeMission, type MissionDetail } from '../../services/missions';
import { formatWeek } from './labels';

/** A menu with Edit and Delete, or Edit alone when the user cannot delete the mission. */
export function MissionMenuButton({ mission }: { mission: MissionDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { role } = useCurrentUser();
  const { id: missionId, sessionId, weekNo } = mission;
  const removal = useApiMutation({
    send: () => removeMission(missionId),
    refreshes: ['mission'],
    successMessage: t('common.deleted'),
    onSuccess: closeScreen,
  });
  const openForm = () => navigation.navigate('MissionForm', { sessionId, weekNo, missionId });
  if (!canDeleteMission(role, mission))
    return <IconAction icon="pencil" label={t('common.edit')} onPress={openForm} />;

  const deleteHint =
    countAnswers(mission) > 0
      ? t('homeSchool.mission.deleteAnsweredHint')
      : t('homeSchool.mission.deleteHint');
  function openMenu() {
    showMenu(formatWeek(weekNo), [
      { label: t('common.edit'), icon: 'pencil', onSelect: openForm },
      {
        label: t('common.delete'),
        icon: 'trash',
        isDestructive: true,
        onSelect: () =>
          confirmDeletion(t('homeSchool.mission.deleteTitle'), deleteHint, removal.mutate),
      },
    ]);
  }

  return <IconAction icon="ellipsis-horizontal" label={t('common.more')} onPress={openMenu} />;
}
