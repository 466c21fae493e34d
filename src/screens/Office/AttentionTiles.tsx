import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, Row, Surface, Tappable, Typography, type IconName } from '../../components/ui';
import type { OfficeOverview } from '../../services/office';
import { spacing, type Tone } from '../../theme/tokens';

/** What the office follows up each day. Each tile opens its list. */
export function AttentionTiles({ overview }: { overview: OfficeOverview }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <>
      <Row gap="md" align="stretch">
        <AttentionTile
          icon="chatbubbles"
          tone="red"
          label={t('office.attention.overdue')}
          count={overview.overdueThreadCount}
          onPress={() => navigate('OfficeOverdueThreads')}
        />
        <AttentionTile
          icon="mail-unread"
          tone="amber"
          label={t('office.attention.neverSignedIn')}
          count={overview.neverSignedInParentCount}
          onPress={() => navigate('OfficeAccounts', { group: 'neverSignedIn' })}
        />
      </Row>
      <Row gap="md" align="stretch">
        <AttentionTile
          icon="people"
          tone="brand"
          label={t('office.attention.withoutParent')}
          count={overview.studentWithoutParentCount}
          onPress={() => navigate('OfficeStudents', { missing: 'parent' })}
        />
        <AttentionTile
          icon="school"
          tone="violet"
          label={t('office.attention.withoutTeacher')}
          count={overview.studentWithoutTeacherCount}
          onPress={() => navigate('OfficeStudents', { missing: 'teacher' })}
        />
      </Row>
    </>
  );
}

interface AttentionTileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  count: number;
  onPress: () => void;
}

function AttentionTile({ icon, tone, label, count, onPress }: AttentionTileProps) {
  const isClear = count === 0;
  return (
    <Tappable aria-label={`${label}: ${count}`} onPress={() => onPress()} style={{ flex: 1 }}>
      <Surface style={{ flexGrow: 1, gap: spacing.sm }}>
        <Row spread>
          <Typography variant="figure" color={isClear ? 'muted' : 'navy'}>
            {count}
          </Typography>
          <IconTile icon={isClear ? 'checkmark' : icon} tone={isClear ? 'green' : tone} size={36} />
        </Row>
        <Typography variant="small" color="muted">
          {label}
        </Typography>
      </Surface>
    </Tappable>
  );
}
