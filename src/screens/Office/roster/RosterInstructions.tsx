import { useTranslation } from 'react-i18next';

import {
  Column,
  Glyph,
  GroupHeading,
  Row,
  RowGroup,
  Surface,
  Typography,
} from '../../../components/ui';
import { MEGABYTE } from '../../../services/media';
import { MAX_ROSTER_BYTES, ROSTER_TEMPLATE_ROUTE } from '../../../services/roster';
import type { Session } from '../../../services/students';
import { palette } from '../../../theme/tokens';
import { WorkbookRow } from '../WorkbookRow';

const RULES = ['columns', 'students', 'parents', 'teachers', 'preview'] as const;

export function RosterInstructions({ session }: { session: Session }) {
  const { t } = useTranslation();
  return (
    <>
      <Surface variant="navy">
        <Column gap="xs">
          <Typography color="inverseMuted">{session.name}</Typography>
          <Typography role="heading" variant="heading" color="inverse">
            {t('roster.headline')}
          </Typography>
          <Typography variant="small" color="inverseMuted">
            {t('roster.formats', { megabytes: MAX_ROSTER_BYTES / MEGABYTE })}
          </Typography>
        </Column>
      </Surface>
      <RowGroup>
        <WorkbookRow
          title={t('roster.template')}
          subtitle={t('roster.templateHint')}
          route={ROSTER_TEMPLATE_ROUTE}
          fileName={t('roster.templateFileName')}
        />
      </RowGroup>
      <GroupHeading title={t('roster.rulesTitle')} />
      <Surface>
        {RULES.map((rule) => (
          <Row key={rule} align="flex-start">
            <Glyph name="checkmark-circle" color={palette.green} />
            <Typography style={{ flex: 1 }}>{t(`roster.rules.${rule}`)}</Typography>
          </Row>
        ))}
      </Surface>
    </>
  );
}
