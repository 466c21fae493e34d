import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthorPortrait, RoleTag } from '../../components/AuthorLine';
import { TextEditSheet, type TextEdit } from '../../components/forms/TextEditSheet';
import { AvatarPicker } from '../../components/media/AvatarPicker';
import { Column, IconAction, Row, Surface, Typography } from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { saveProfile } from '../../context/profile';
import { fieldLimits } from '../../services/generated/limits';

export function IdentityCard() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [isEditing, setIsEditing] = useState(false);
  const nameEdit: TextEdit = {
    draftKey: 'display-name',
    title: t('profile.editName'),
    label: t('profile.name'),
    initialText: user.displayName,
    limits: fieldLimits.ProfileInput.displayName,
    save: (displayName) => saveProfile({ displayName }),
  };

  return (
    <Surface>
      <Row gap="lg">
        <AvatarPicker
          hasImage={user.avatarUrl !== undefined}
          save={(avatarKey) => saveProfile({ avatarKey })}>
          <AuthorPortrait author={user} size={68} />
        </AvatarPicker>
        <Column fill gap="xxs">
          <Row gap="xs">
            <Column fill gap="xxs" align="flex-start">
              <RoleTag role={user.role} />
              <Typography variant="heading" color="navy">
                {user.displayName}
              </Typography>
            </Column>
            <IconAction
              variant="plain"
              icon="pencil"
              label={t('profile.editName')}
              onPress={() => setIsEditing(true)}
            />
          </Row>
          <Typography variant="small" color="muted">
            {user.email}
          </Typography>
        </Column>
      </Row>
      {isEditing && <TextEditSheet edit={nameEdit} onClose={() => setIsEditing(false)} />}
    </Surface>
  );
}
