import { useEffect, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { create } from 'zustand';

import { spacing } from '../../../theme/tokens';
import { ActionButton, Column, IconTile, Typography, type IconName } from '../atoms';
import { CheckableRow, SummaryRow } from '../molecules';
import { SheetFrame } from './SheetFrame';

export interface MenuOption {
  label: string;
  detail?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Set on every option of a single choice. */
  isSelected?: boolean;
  onSelect: () => unknown;
}

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Replaces "Cancel" where the action itself cancels something. */
  dismissLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => unknown;
}

type Prompt = Confirmation | { title: string; options: MenuOption[] };

const usePromptStore = create<{ prompt?: Prompt; hostIds: string[] }>(() => ({ hostIds: [] }));

/** Shows a menu of the options that are not false. `onSelect` runs after the menu has closed. */
export function showMenu(title: string, options: (MenuOption | false)[]) {
  usePromptStore.setState({
    prompt: { title, options: options.filter((option) => option !== false) },
  });
}

/** Asks before an action. `onConfirm` runs after the question has closed. */
export function showConfirmation(confirmation: Confirmation) {
  usePromptStore.setState({ prompt: confirmation });
}

/**
 * Mounted at the root and in each sheet. The last one mounted shows the prompt, because iOS can
 * present a Modal over another only from inside it.
 */
export function PromptHost() {
  const hostId = useId();
  useEffect(() => {
    usePromptStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      usePromptStore.setState(({ hostIds }) => ({
        hostIds: hostIds.filter((id) => id !== hostId),
      }));
  }, [hostId]);
  const prompt = usePromptStore((state) =>
    state.hostIds.at(-1) === hostId ? state.prompt : undefined
  );
  const [answer, setAnswer] = useState<{ prompt: Prompt; run?: () => unknown }>();
  if (!prompt) return null;

  const isAnswered = answer?.prompt === prompt;
  const closePrompt = (run?: () => unknown) => setAnswer({ prompt, run });
  function finishPrompt() {
    if (!isAnswered) return;
    if (usePromptStore.getState().prompt === prompt) usePromptStore.setState({ prompt: undefined });
    answer.run?.();
  }

  return (
    <SheetFrame
      isOpen={!isAnswered}
      title={prompt.title}
      onClose={() => closePrompt()}
      onClosed={finishPrompt}>
      {'options' in prompt ? (
        <MenuOptions options={prompt.options} onAnswer={closePrompt} />
      ) : (
        <ConfirmationButtons confirmation={prompt} onAnswer={closePrompt} />
      )}
    </SheetFrame>
  );
}

interface AnswerProps {
  onAnswer: (run?: () => unknown) => void;
}

function MenuOptions({ options, onAnswer }: { options: MenuOption[] } & AnswerProps) {
  return (
    <ScrollView>
      {options.map(({ label, detail, icon, isDestructive, isSelected, onSelect }, index) => {
        const leading = icon && (
          <IconTile icon={icon} tone={isDestructive ? 'red' : 'navy'} size={36} />
        );
        const rowProps = {
          title: label,
          subtitle: detail,
          leading,
          onPress: () => onAnswer(onSelect),
        };
        return isSelected === undefined ? (
          <SummaryRow key={index} {...rowProps} isDestructive={isDestructive} trailing={null} />
        ) : (
          <CheckableRow key={index} {...rowProps} role="radio" isChecked={isSelected} />
        );
      })}
    </ScrollView>
  );
}

function ConfirmationButtons({
  confirmation,
  onAnswer,
}: { confirmation: Confirmation } & AnswerProps) {
  const { t } = useTranslation();
  const {
    message,
    confirmLabel,
    dismissLabel = t('common.cancel'),
    isDestructive,
    onConfirm,
  } = confirmation;
  return (
    <Column gap="sm">
      {message !== undefined && (
        <Typography color="muted" style={{ marginBottom: spacing.md }}>
          {message}
        </Typography>
      )}
      <ActionButton
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => onAnswer(onConfirm)}
      />
      <ActionButton variant="secondary" label={dismissLabel} onPress={() => onAnswer()} />
    </Column>
  );
}
