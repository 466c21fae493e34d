import { useTranslation } from 'react-i18next';

import { FileRow } from '../../components/media/FileRow';
import { ImageGrid } from '../../components/media/ImageGrid';
import { Column, IconTile, Separator, Surface, Typography } from '../../components/ui';
import { joinDetails } from '../../locales/format';
import { formatAuthorName } from '../../locales/names';
import { buildMediaPath } from '../../services/media';
import type { Mission } from '../../services/missions';
import { sectionStyles } from '../../theme/sections';
import { spacing } from '../../theme/tokens';
import { splitAttachments } from './attachments';
import { CardHeading } from './CardHeading';
import { formatWeek } from './labels';

interface MissionCardProps {
  mission: Mission;
  /** The compact form for a screen with an input, which has no other place for the title. */
  isReference?: boolean;
}

/** The teacher's instructions with their images and PDFs. */
export function MissionCard({ mission, isReference }: MissionCardProps) {
  const { t } = useTranslation();
  const { imageKeys, pdfs } = splitAttachments(mission.attachments);
  return (
    <Surface>
      <CardHeading
        leading={<IconTile {...sectionStyles.home_school} size={40} />}
        title={isReference ? mission.title : t('homeSchool.form.body')}
        detail={joinDetails(formatWeek(mission.weekNo), formatAuthorName(mission.author))}
      />
      <Typography selectable variant={isReference ? 'body' : 'post'}>
        {mission.body}
      </Typography>
      <ImageGrid variant={isReference ? 'strip' : 'feature'} imageKeys={imageKeys} />
      {pdfs.map(({ key, fileName, mime, byteCount }) => (
        <Column key={key} style={{ marginBottom: -spacing.md }}>
          <Separator />
          <FileRow
            file={{ id: key, route: buildMediaPath(key), fileName, mime }}
            byteCount={byteCount}
          />
        </Column>
      ))}
    </Surface>
  );
}
