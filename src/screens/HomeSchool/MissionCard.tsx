import { useTranslation } from 'react-i18next';

import { AuthorLine } from '../../components/AuthorLine';
import { FileRow } from '../../components/media/FileRow';
import { ImageGrid } from '../../components/media/ImageGrid';
import { Column, Separator, Surface, Typography } from '../../components/ui';
import { formatDay } from '../../locales/format';
import { buildMediaPath } from '../../services/media';
import type { Mission } from '../../services/missions';
import { spacing } from '../../theme/tokens';
import { splitAttachments } from './attachments';
import { formatWeek } from './labels';

interface MissionCardProps {
  mission: Mission;
  /** The compact form that stands above an input, with the title in place of the author. */
  isReference?: boolean;
}

/** The teacher's instructions with their images and PDFs. */
export function MissionCard({ mission, isReference }: MissionCardProps) {
  const { t } = useTranslation();
  const { imageKeys, pdfs } = splitAttachments(mission.attachments);
  return (
    <Surface>
      {isReference ? (
        <Column gap="xxs">
          <Typography variant="smallLabel" color="violet">
            {formatWeek(mission.weekNo)}
          </Typography>
          <Typography role="heading" variant="subheading" color="navy">
            {mission.title}
          </Typography>
        </Column>
      ) : (
        <AuthorLine
          author={mission.author}
          detail={t('homeSchool.mission.setOn', { date: formatDay(mission.opensAt) })}
        />
      )}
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
