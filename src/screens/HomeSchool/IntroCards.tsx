import { useTranslation } from 'react-i18next';

import { IconTile, RowGroup, SummaryRow, Surface } from '../../components/ui';
import { formatDate } from '../../locales/format';
import { sectionStyles } from '../../theme/sections';
import { NavyHeading } from './NavyHeading';

const STEPS = [
  { name: 'mission', icon: 'calendar' },
  { name: 'answer', icon: 'create' },
  { name: 'feedback', icon: 'ribbon' },
] as const;

/** Says when home school starts and how it works, before any week has opened. */
export function IntroCards({ startsAt, weekCount }: { startsAt: string; weekCount: number }) {
  const { t } = useTranslation();
  return (
    <>
      <Surface variant="navy">
        <NavyHeading
          label={t('homeSchool.intro.label')}
          title={t('homeSchool.intro.title', { date: formatDate(startsAt) })}
        />
      </Surface>
      <RowGroup>
        {STEPS.map(({ name, icon }) => (
          <SummaryRow
            key={name}
            leading={<IconTile icon={icon} tone={sectionStyles.home_school.tone} size={40} />}
            title={t(`homeSchool.intro.${name}Title`)}
            subtitle={t(`homeSchool.intro.${name}Hint`, { count: weekCount })}
          />
        ))}
      </RowGroup>
    </>
  );
}
