import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  Column,
  showConfirmation,
  Surface,
  Tag,
  ToggleRow,
  Typography,
} from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { formatFamiliarName } from '../../locales/names';
import { refreshTopics } from '../../offline/queryCache';
import { setPhotoConsent } from '../../services/childProfile';
import type { Student } from '../../services/students';
import { sectionStyles } from '../../theme/sections';
import { spacing } from '../../theme/tokens';
import { CardHeading } from './CardHeading';

/** A parent sets the consent. Staff see its value and what it means. */
export function PhotoConsentCard({ student }: { student: Student }) {
  const { t } = useTranslation();
  const isParent = useCurrentUser().role === 'parent';
  const name = formatFamiliarName(student);
  const saving = useApiMutation({
    // The write stays pending until the reload, so that the switch does not jump back in between.
    async send(photoConsent: boolean) {
      await setPhotoConsent(student.id, photoConsent);
      await refreshTopics(['student']);
    },
    successMessage: t('common.saved'),
  });
  const isGranted = saving.isPending ? saving.variables : student.photoConsent;
  const state = isGranted ? 'granted' : 'withheld';

  function changeConsent(photoConsent: boolean) {
    if (!photoConsent) return saving.mutate(false);
    showConfirmation({
      title: t('child.consent.grantTitle', { name }),
      message: t('child.consent.grantHint'),
      confirmLabel: t('child.consent.grant'),
      onConfirm: () => saving.mutate(true),
    });
  }

  const stateTag = !isParent && (
    <Tag
      tone={isGranted ? 'green' : 'amber'}
      icon={isGranted ? 'people' : 'lock-closed'}
      label={t(`child.consent.${state}`)}
    />
  );
  return (
    <Surface>
      <CardHeading
        {...sectionStyles.gallery}
        title={t('child.consent.title')}
        trailing={stateTag}
      />
      <Column>
        {isParent && (
          <ToggleRow
            title={t('child.consent.toggle')}
            value={isGranted}
            disabled={saving.isPending}
            onChange={changeConsent}
          />
        )}
        <Typography color="muted">{t(`child.consent.${state}Hint`, { name })}</Typography>
      </Column>
      {isParent && (
        <Surface variant="inset">
          <Typography variant="small" color="muted">
            {t('child.consent.scope')}
          </Typography>
          {/* The switch cannot record a "no" while it is off by default. */}
          {!isGranted && !student.consentSetByParent && (
            <ActionButton
              isCompact
              variant="text"
              label={t('child.consent.confirmRefusal')}
              disabled={saving.isPending}
              style={{ alignSelf: 'flex-start', marginBottom: -spacing.sm }}
              onPress={() => saving.mutate(false)}
            />
          )}
        </Surface>
      )}
    </Surface>
  );
}
