import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction, ScrollLayout, type QueryState } from '../../components/ui';

interface RecordLayoutProps<Data> {
  title: string;
  query: QueryState & { data: Data | undefined };
  onEdit: () => void;
  renderRecord: (record: Data) => ReactNode;
}

/** The page of one session, student or account, with "Edit" once it has loaded. */
export function RecordLayout<Data>(props: RecordLayoutProps<Data>) {
  const { title, query, onEdit, renderRecord } = props;
  const { t } = useTranslation();
  const record = query.data;
  if (record === undefined) return <ScrollLayout title={title} query={query} />;
  return (
    <ScrollLayout
      title={title}
      query={query}
      trailing={<IconAction icon="pencil" label={t('common.edit')} onPress={onEdit} />}>
      {renderRecord(record)}
    </ScrollLayout>
  );
}
