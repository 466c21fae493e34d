import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { removeDraft, saveDraft, useDraftValue } from '../../offline/drafts';
import { enqueueRequest } from '../../offline/outbox';
import { countCharacters, normalizeText } from '../../rules/text';
import type { CommentTarget } from '../../services/comments';
import { fieldLimits } from '../../services/generated/limits';
import { sizes, spacing } from '../../theme/tokens';
import { showFailure } from '../feedback';
import { Column, IconAction, Row, TextControl, Typography } from '../ui';

const { maxLength } = fieldLimits.CommentInput.body;

interface CommentComposerProps {
  target: CommentTarget;
  placeholder: string;
  /** Called after a send, and when the keyboard opens over the end of the list. */
  scrollToNewest: () => void;
}

/** Holds the text itself, so that typing does not render the comment list again. */
export function CommentComposer({ target, placeholder, scrollToNewest }: CommentComposerProps) {
  const { t } = useTranslation();
  const draftKey = `comment:${target.targetId}`;
  const text = useDraftValue<string>(draftKey) ?? '';
  const [isQueuing, setIsQueuing] = useState(false);
  const input = useRef<TextInput>(null);
  const characterCount = countCharacters(text);
  const isTooLong = characterCount > maxLength;

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (input.current?.isFocused()) scrollToNewest();
    });
    return () => subscription.remove();
  }, [scrollToNewest]);

  async function queueComment() {
    setIsQueuing(true);
    try {
      await enqueueRequest({ kind: 'comment', input: { ...target, body: normalizeText(text) } });
      // Without a native clear, a Korean keyboard puts the last syllable back.
      input.current?.clear();
      removeDraft(draftKey);
      scrollToNewest();
    } catch (error) {
      showFailure(error);
    }
    setIsQueuing(false);
  }

  return (
    <Column gap="xs">
      {isTooLong && (
        <Typography role="alert" variant="small" color="red">
          {`${t('common.validation.tooLong', { count: maxLength })} (${characterCount})`}
        </Typography>
      )}
      <Row align="flex-end">
        <TextControl
          ref={input}
          multiline
          aria-label={t('comments.label')}
          placeholder={placeholder}
          isInvalid={isTooLong}
          value={text}
          onChangeText={(nextText) => saveDraft(draftKey, nextText)}
          style={styles.input}
        />
        <IconAction
          variant="primary"
          icon="arrow-up"
          label={t('comments.send')}
          disabled={characterCount === 0 || isTooLong || isQueuing}
          onPress={queueComment}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.touchTarget / 2,
    textAlignVertical: 'center',
  },
});
