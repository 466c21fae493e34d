import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StudentPortrait } from '../../components/students/StudentPortrait';
import {
  GroupHeading,
  IconTile,
  RowGroup,
  ScrollLayout,
  showConfirmation,
  showMenu,
  SummaryRow,
} from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { signOut } from '../../context/login';
import { saveProfile } from '../../context/profile';
import { useApiMutation } from '../../hooks/useApiMutation';
import { sortByPhase, useStudents } from '../../hooks/useStudents';
import { formatStudentName } from '../../locales/names';
import { useOutboxItems } from '../../offline/outbox';
import { isSectionEnabled, listNotifiedSections } from '../../rules/notification';
import { useIsNotificationPermitted } from '../Preferences/useIsNotificationPermitted';
import { IdentityCard } from './IdentityCard';

const LOCALES = ['ko', 'en'] as const;

export function AccountScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const user = useCurrentUser();
  const unsentCount = useOutboxItems().length;
  const isNotificationPermitted = useIsNotificationPermitted();
  const saving = useApiMutation({ send: saveProfile });
  const sections = listNotifiedSections(user.role);
  const enabledCount = sections.filter((section) => isSectionEnabled(user, section)).length;

  function chooseLanguage() {
    showMenu(
      t('profile.language'),
      LOCALES.map((locale) => ({
        label: t(`profile.languages.${locale}`),
        isSelected: locale === user.locale,
        onSelect: () => saving.mutate({ locale }),
      }))
    );
  }

  function confirmSignOut() {
    const unsentHint =
      unsentCount > 0 ? ` ${t('profile.signOutUnsentHint', { count: unsentCount })}` : '';
    showConfirmation({
      title: t('profile.signOutTitle'),
      message: t('profile.signOutHint') + unsentHint,
      confirmLabel: t('profile.signOut'),
      isDestructive: true,
      onConfirm: signOut,
    });
  }

  return (
    <ScrollLayout isTab title={t('profile.title')}>
      <IdentityCard />
      {user.role === 'parent' && <ChildRows />}
      <GroupHeading isSubtle title={t('profile.settings')} />
      <RowGroup>
        <SummaryRow
          leading={<IconTile icon="notifications" tone="brand" size={40} />}
          title={t('profile.notifications')}
          subtitle={
            isNotificationPermitted
              ? t('profile.enabledCount', { count: enabledCount, total: sections.length })
              : t('common.permissions.notifications.title')
          }
          onPress={() => navigate('NotificationSettings')}
        />
        <SummaryRow
          leading={<IconTile icon="globe" tone="blue" size={40} />}
          title={t('profile.language')}
          subtitle={
            saving.isPending ? t('profile.changingLanguage') : t(`profile.languages.${user.locale}`)
          }
          onPress={chooseLanguage}
        />
        <SummaryRow
          leading={<IconTile icon="shield-checkmark" tone="green" size={40} />}
          title={t('profile.privacy')}
          onPress={() => navigate('Privacy')}
        />
        {unsentCount > 0 && (
          <SummaryRow
            leading={<IconTile icon="paper-plane" tone="amber" size={40} />}
            title={t('common.outbox.title')}
            subtitle={t('profile.unsentCount', { count: unsentCount })}
            onPress={() => navigate('Outbox')}
          />
        )}
      </RowGroup>
      <RowGroup>
        <SummaryRow
          isDestructive
          leading={<IconTile icon="log-out" tone="red" size={40} />}
          title={t('profile.signOut')}
          trailing={null}
          onPress={confirmSignOut}
        />
      </RowGroup>
    </ScrollLayout>
  );
}

function ChildRows() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const students = sortByPhase(useStudents().items);
  if (students.length === 0) return null;
  return (
    <>
      <GroupHeading isSubtle title={t('profile.children')} />
      <RowGroup>
        {students.map((student) => (
          <SummaryRow
            key={student.id}
            leading={<StudentPortrait student={student} />}
            title={formatStudentName(student)}
            subtitle={student.session.name}
            onPress={() => navigate('ChildProfile', { studentId: student.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
