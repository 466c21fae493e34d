import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  GroupHeading,
  IconTile,
  MessageBanner,
  RowGroup,
  ScrollLayout,
  ToggleRow,
} from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { saveProfile } from '../../context/profile';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useIsScreenVisible } from '../../hooks/useReadState';
import { getAdapters } from '../../platform/adapters';
import { isSectionEnabled, listNotifiedSections } from '../../rules/notification';
import type { Section } from '../../services/alerts';
import { sectionStyles } from '../../theme/sections';
import { QuietHoursCard } from './QuietHoursCard';

/** Checked again when the user returns from the system's settings. */
function useIsNotificationPermitted() {
  const [isPermitted, setIsPermitted] = useState(true);
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (isVisible) void getAdapters().notifier.isPermitted().then(setIsPermitted);
  }, [isVisible]);
  return isPermitted;
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const isPermitted = useIsNotificationPermitted();
  return (
    <ScrollLayout title={t('profile.notifications')}>
      {!isPermitted && (
        <MessageBanner
          tone="amber"
          icon="notifications-off"
          message={t('common.permissions.notifications.hint')}
          action={{
            label: t('common.permissions.openSettings'),
            onPress: getAdapters().system.openSettings,
          }}
        />
      )}
      <QuietHoursCard />
      <GroupHeading isSubtle title={t('profile.notificationsHint')} />
      <RowGroup>
        {listNotifiedSections(role).map((section) => (
          <SectionToggle key={section} section={section} />
        ))}
      </RowGroup>
    </ScrollLayout>
  );
}

function SectionToggle({ section }: { section: Section }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const saving = useApiMutation({
    send: (isEnabled: boolean) => saveProfile({ pushEnabled: { [section]: isEnabled } }),
  });
  return (
    <ToggleRow
      leading={<IconTile {...sectionStyles[section]} size={36} />}
      title={t(`common.sections.${section}`)}
      value={saving.isPending ? saving.variables : isSectionEnabled(user, section)}
      onChange={saving.mutate}
    />
  );
}
