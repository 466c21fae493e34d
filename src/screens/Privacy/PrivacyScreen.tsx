import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { openExternalUrl } from '../../components/externalUrl';
import {
  ActionButton,
  GroupHeading,
  IconTile,
  RowGroup,
  ScrollLayout,
  SummaryRow,
  Surface,
  Typography,
} from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { getAdapters } from '../../platform/adapters';
import { ExplanationRow } from './ExplanationRow';

const PERMISSIONS = [
  { name: 'notifications', icon: 'notifications', tone: 'brand' },
  { name: 'camera', icon: 'camera', tone: 'blue' },
  { name: 'microphone', icon: 'mic', tone: 'violet' },
  { name: 'photoLibrary', icon: 'images', tone: 'red' },
  { name: 'location', icon: 'location', tone: 'green' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { privacyUrl, contactEmail } = useAccount();
  return (
    <ScrollLayout title={t('profile.privacy')}>
      <RowGroup>
        {privacyUrl !== undefined && (
          <SummaryRow
            leading={<IconTile icon="shield-checkmark" tone="green" size={40} />}
            title={t('privacy.notice')}
            subtitle={t('privacy.noticeHint')}
            onPress={() => openExternalUrl(privacyUrl, t('notices.linkFailed'))}
          />
        )}
        {contactEmail !== undefined && (
          <SummaryRow
            leading={<IconTile icon="mail" tone="blue" size={40} />}
            title={t('privacy.contact')}
            subtitle={contactEmail}
            onPress={() => openExternalUrl(`mailto:${contactEmail}`, t('privacy.mailFailed'))}
          />
        )}
        <SummaryRow
          leading={<IconTile icon="phone-portrait" tone="navy" size={40} />}
          title={t('privacy.version')}
          trailing={<Typography color="muted">{Constants.expoConfig?.version}</Typography>}
        />
      </RowGroup>
      <GroupHeading isSubtle title={t('privacy.permissionsTitle')} />
      <Surface>
        <Typography color="muted">{t('privacy.permissionsHint')}</Typography>
        {PERMISSIONS.map(({ name, ...tileProps }) => (
          <ExplanationRow
            key={name}
            {...tileProps}
            title={t(`privacy.permissions.${name}.name`)}
            text={t(`privacy.permissions.${name}.purpose`)}
          />
        ))}
        <ActionButton
          isCompact
          variant="secondary"
          label={t('common.permissions.openSettings')}
          onPress={getAdapters().system.openSettings}
        />
      </Surface>
      <RowGroup>
        <SummaryRow
          isDestructive
          leading={<IconTile icon="person-remove" tone="red" size={40} />}
          title={t('privacy.deletion.title')}
          onPress={() => navigate('AccountDeletion')}
        />
      </RowGroup>
    </ScrollLayout>
  );
}
