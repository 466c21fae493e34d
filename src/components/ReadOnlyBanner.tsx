import { useTranslation } from 'react-i18next';

import { MessageBanner } from './ui';

export function ReadOnlyBanner() {
  const { t } = useTranslation();
  return <MessageBanner tone="navy" icon="lock-closed" message={t('common.readOnly')} />;
}
