import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getServerNow } from '../../context/account';
import { useCurrentUser } from '../../context/AccountContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { isWithinEditWindow } from '../../rules/editWindow';
import { canTranslate } from '../../rules/roles';
import {
  editComment,
  removeComment,
  translateComment,
  type Comment,
  type CommentTarget,
} from '../../services/comments';
import { fieldLimits } from '../../services/generated/limits';
import { confirmDeletion } from '../feedback';
import type { TextEdit } from '../forms/TextEditSheet';
import { buildTranslationOption } from '../TranslationNote';
import type { MenuOption } from '../ui';

/** What the user may do with each comment, and the text edit that is in progress. */
export function useCommentMenu({ targetType }: CommentTarget, isReadOnly: boolean) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [edit, setEdit] = useState<TextEdit>();
  const refreshes = [targetType];
  const removal = useApiMutation({
    send: removeComment,
    refreshes,
    successMessage: t('common.deleted'),
  });

  function startEdit({ id, body }: Comment) {
    setEdit({
      draftKey: `comment-edit:${id}`,
      title: t('comments.editTitle'),
      label: t('comments.label'),
      initialText: body,
      limits: fieldLimits.CommentContent.body,
      multiline: true,
      save: (text) => editComment(id, text),
      refreshes,
    });
  }

  function buildOptions(comment: Comment) {
    const isOwn = comment.authorId === user.id;
    const isEditable =
      isOwn && !isReadOnly && isWithinEditWindow(comment.createdAt, getServerNow());
    const options: MenuOption[] = [];
    if (isEditable)
      options.push({ label: t('common.edit'), icon: 'pencil', onSelect: () => startEdit(comment) });
    if (!isOwn && !isReadOnly && canTranslate(user.role)) {
      options.push(
        buildTranslationOption(
          comment,
          { save: (text) => translateComment(comment.id, text), refreshes },
          setEdit
        )
      );
    }
    if (isEditable || user.role === 'admin') {
      const onSelect = () =>
        confirmDeletion(t('comments.deleteTitle'), undefined, () => removal.mutate(comment.id));
      options.push({ label: t('common.delete'), icon: 'trash', isDestructive: true, onSelect });
    }
    return options;
  }

  return { buildOptions, edit, closeEdit: () => setEdit(undefined) };
}
