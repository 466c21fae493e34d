import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FileRow } from '../../components/media/FileRow';
import { ImageGrid } from '../../components/media/ImageGrid';
import { Column, IconAction, IconTile, Separator, Surface, Typography } from '../../components/ui';
import { joinDetails } from '../../locales/format';
import { formatAuthorName } from '../../locales/names';
import { buildMediaPath } from '../../services/media';
import type { Mission } from '../../services/missions';
import { sectionStyles } from '../../theme/sections';
import { spacing } from '../../theme/tokens';
import { splitAttachments } from './attachments';
import { CardHeading } from './CardHeading';
import { formatWeek } from './labels';

const formatByline = ({ weekNo, author }: Mission) =>
  joinDetails(formatWeek(weekNo), formatAuthorName(author));

const missionIcon = <IconTile {...sectionStyles.home_school} size={40} />;

/** The teacher's instructions, under a navy card that holds the title. */
export function MissionCard({ mission }: { mission: Mission }) {
  const { t } = useTranslation();
  return (
    <Surface>
      <CardHeading
        leading={missionIcon}
        title={t('homeSchool.form.body')}
        detail={formatByline(mission)}
      />
      <MissionInstructions mission={mission} />
    </Surface>
  );
}

interface CollapsibleMissionCardProps {
  mission: Mission;
  isInitiallyExpanded?: boolean;
}

/** The title and the instructions, above the fields of a form. */
export function CollapsibleMissionCard({
  mission,
  isInitiallyExpanded = false,
}: CollapsibleMissionCardProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const toggleButton = (
    <IconAction
      variant="plain"
      icon={isExpanded ? 'chevron-up' : 'chevron-down'}
      label={isExpanded ? t('homeSchool.mission.collapse') : t('homeSchool.mission.expand')}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return (
    <Surface>
      <CardHeading
        leading={missionIcon}
        title={mission.title}
        detail={formatByline(mission)}
        trailing={toggleButton}
      />
      {isExpanded && <MissionInstructions isCompact mission={mission} />}
    </Surface>
  );
}

function MissionInstructions({ mission, isCompact }: { mission: Mission; isCompact?: boolean }) {
  const { imageKeys, pdfs } = splitAttachments(mission.attachments);
  return (
    <>
      <Typography selectable variant={isCompact ? 'body' : 'post'}>
        {mission.body}
      </Typography>
      <ImageGrid variant={isCompact ? 'strip' : 'feature'} imageKeys={imageKeys} />
      {pdfs.map(({ key, fileName, mime, byteCount }) => (
        <Column key={key} style={{ marginBottom: -spacing.md }}>
          <Separator />
          <FileRow
            file={{ id: key, route: buildMediaPath(key), fileName, mime }}
            byteCount={byteCount}
          />
        </Column>
      ))}
    </>
  );
}
