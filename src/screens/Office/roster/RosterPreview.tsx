import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  GroupedRow,
  GroupHeading,
  MessageBanner,
  Row,
  Surface,
  Typography,
} from '../../../components/ui';
import type { RosterChange, RosterError, RosterResult, RosterRow } from '../../../services/roster';
import { sizes, spacing } from '../../../theme/tokens';
import { ChangeRow, ErrorRow } from './PreviewRows';

type PreviewItem = { error: RosterError } | { row: RosterRow; change: RosterChange };

/** Rows that overwrite or skip something come first, where a long list cannot hide them. */
function getRank({ action, links, consentKept }: RosterChange) {
  const skipsLink = links.some(({ outcome }) => outcome.startsWith('skipped'));
  if (action === 'update' || consentKept || skipsLink) return 0;
  return action === 'create' ? 1 : 2;
}

function buildPreviewItems({ errors, rows, changes }: RosterResult): PreviewItem[] {
  if (errors.length > 0) return errors.map((error) => ({ error }));
  return changes
    .flatMap((change, index) => (rows[index] ? { row: rows[index], change } : []))
    .sort((first, second) => getRank(first.change) - getRank(second.change));
}

interface RosterPreviewProps {
  sessionName: string;
  fileName: string;
  result: RosterResult;
}

/** The file's errors or, if it has none, what importing it would do to each student. */
export function RosterPreview(props: RosterPreviewProps) {
  const items = useMemo(() => buildPreviewItems(props.result), [props.result]);
  return (
    <FlashList
      data={items}
      ListHeaderComponent={<PreviewHeader {...props} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: sizes.screenMargin }}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
          {'error' in item ? <ErrorRow {...item} /> : <ChangeRow {...item} />}
        </GroupedRow>
      )}
    />
  );
}

function PreviewHeader({ sessionName, fileName, result }: RosterPreviewProps) {
  const { t } = useTranslation();
  const { summary, errors, errorCount, ignoredColumns } = result;
  const isValid = errorCount === 0;
  const figures = [
    [t('roster.summary.newStudents'), summary.newStudentCount],
    [t('roster.summary.updatedStudents'), summary.updatedStudentCount],
    [t('roster.summary.newParents'), summary.newParentCount],
  ] as const;
  const warnings = [
    ignoredColumns.length > 0 && t('roster.ignoredColumns', { titles: ignoredColumns.join(', ') }),
    errorCount > errors.length && t('roster.errorsTruncated', { count: errors.length }),
    isValid &&
      summary.studentWithoutParentCount > 0 &&
      t('roster.withoutParent', { count: summary.studentWithoutParentCount }),
    isValid &&
      summary.skippedLinkCount > 0 &&
      t('roster.skippedLinks', { count: summary.skippedLinkCount }),
  ].filter((warning) => warning !== false);

  return (
    <Column gap="md" style={{ paddingBottom: spacing.md }}>
      {isValid ? (
        <Surface variant="navy">
          <Typography color="inverseMuted">{sessionName}</Typography>
          <Row align="flex-start">
            {figures.map(([label, count]) => (
              <Column fill key={label} accessible aria-label={`${label}: ${count}`}>
                <Typography variant="figure" color="inverse" numberOfLines={1} adjustsFontSizeToFit>
                  {count}
                </Typography>
                <Typography variant="small" color="inverseMuted">
                  {label}
                </Typography>
              </Column>
            ))}
          </Row>
        </Surface>
      ) : (
        <MessageBanner message={t('roster.errorSummary', { count: errorCount })} />
      )}
      {isValid && summary.unchangedStudentCount === result.rows.length && (
        <MessageBanner tone="green" icon="checkmark-circle" message={t('roster.nothingToChange')} />
      )}
      {warnings.map((warning) => (
        <MessageBanner key={warning} tone="amber" icon="warning" message={warning} />
      ))}
      <GroupHeading
        title={
          isValid ? t('office.students.count', { count: result.rows.length }) : t('roster.toFix')
        }
        detail={fileName}
      />
    </Column>
  );
}
