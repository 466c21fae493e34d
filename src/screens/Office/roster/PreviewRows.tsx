import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row, Tag, Typography } from '../../../components/ui';
import { joinDetails } from '../../../locales/format';
import { formatGrade } from '../../../locales/names';
import type { RosterChange, RosterError, RosterRow } from '../../../services/roster';
import { spacing } from '../../../theme/tokens';

const ACTION_TONES = { create: 'green', update: 'blue', unchanged: 'neutral' } as const;

export function ErrorRow({ error }: { error: RosterError }) {
  const { t } = useTranslation();
  return (
    <Column accessible gap="xs" style={styles.row}>
      <Row>
        <Tag tone="red" label={t('roster.rowNumber', { number: error.rowNumber })} />
        <Typography variant="label" style={styles.title}>
          {error.column || t('roster.wholeRow')}
        </Typography>
      </Row>
      <Typography color="muted">{error.message}</Typography>
    </Column>
  );
}

export function ChangeRow({ row, change }: { row: RosterRow; change: RosterChange }) {
  const { t } = useTranslation();
  const { rowNumber, action, fields, links, consentKept } = change;

  function describeField({ field, oldValue, newValue }: RosterChange['fields'][number]) {
    const formatValue = (value: string) =>
      field === 'photoConsent' ? t(`office.consent.${value === 'true'}`) : value || '–';
    const label = field === 'name' ? t('office.name') : t(`office.students.${field}`);
    return `${label}: ${formatValue(oldValue)} → ${formatValue(newValue)}`;
  }

  return (
    <Column accessible gap="xxs" style={styles.row}>
      <Row align="flex-start">
        <Typography variant="label" style={styles.title}>
          {joinDetails(row.name, row.englishName)}
        </Typography>
        <Tag tone={ACTION_TONES[action]} label={t(`roster.actions.${action}`)} />
      </Row>
      <Typography variant="small" color="muted">
        {joinDetails(
          t('roster.rowNumber', { number: rowNumber }),
          `${t('office.students.externalId')} ${row.externalId}`,
          formatGrade(row.grade)
        )}
      </Typography>
      {fields.map((fieldChange) => (
        <Typography key={fieldChange.field} variant="smallLabel" color="blue">
          {describeField(fieldChange)}
        </Typography>
      ))}
      {links.map(({ email, kind, outcome }, index) => (
        <Typography
          key={index}
          variant="small"
          color={outcome.startsWith('skipped') ? 'amber' : 'text'}>
          {t(`roster.links.${outcome === 'linked' ? kind : outcome}`, { email })}
        </Typography>
      ))}
      {consentKept && (
        <Typography variant="small" color="amber">
          {t('roster.consentKept')}
        </Typography>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  title: { flex: 1 },
});
