import { useTranslation } from 'react-i18next';

import {
  GroupHeading,
  IconTile,
  MessageBanner,
  RowGroup,
  ScrollLayout,
  ToggleRow,
  Typography,
} from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { savePushEnabled } from '../../context/profile';
import { useApiMutation } from '../../hooks/useApiMutation';
import { getAdapters } from '../../platform/adapters';
import { isSectionEnabled, listNotifiedSections } from '../../rules/notification';
import type { Section } from '../../services/alerts';
import { sectionStyles } from '../../theme/sections';
import { QuietHoursCard } from './QuietHoursCard';
import { useIsNotificationPermitted } from './useIsNotificationPermitted';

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
      <GroupHeading isSubtle title={t('preferences.sections')} />
      <RowGroup>
        {listNotifiedSections(role).map((section) => (
          <SectionToggle key={section} section={section} />
        ))}
      </RowGroup>
      <Typography variant="small" color="muted">
        {t('preferences.sectionsHint')}
      </Typography>
    </ScrollLayout>
  );
}

function SectionToggle({ section }: { section: Section }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const saving = useApiMutation({
    send: (isEnabled: boolean) => savePushEnabled({ [section]: isEnabled }),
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
