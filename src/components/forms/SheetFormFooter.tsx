import { Keyboard } from 'react-native';

import { ActionButton, Column, Row } from '../ui';
import { DiscardDraftButton } from './DiscardDraftButton';

interface SheetFormFooterProps {
  submitLabel: string;
  isSaving: boolean;
  onSubmit: () => void;
  onDiscard: () => void;
}

/** The footer of a form in a sheet: its main action, beside a button that discards the draft. */
export function SheetFormFooter(props: SheetFormFooterProps) {
  const { submitLabel, isSaving, onSubmit, onDiscard } = props;

  // With the keyboard open, a refusal at the end of the form would be out of view.
  function submitForm() {
    Keyboard.dismiss();
    onSubmit();
  }

  return (
    <Row gap="lg">
      {!isSaving && <DiscardDraftButton onDiscard={onDiscard} />}
      <Column fill>
        <ActionButton label={submitLabel} isBusy={isSaving} onPress={submitForm} />
      </Column>
    </Row>
  );
}
