import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  IconTile,
  LabeledInput,
  MessageBanner,
  ModalSheet,
  SummaryRow,
  Surface,
  Typography,
} from '../../components/ui';
import { selectStudent } from '../../context/account';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { describeError } from '../../locales/errorMessage';
import { normalizeText } from '../../rules/text';
import { OFFICE_TOPICS } from './queries';

interface ErasureRowProps {
  kind: 'student' | 'session';
  /** The user must type it before the button works. */
  name: string;
  /** Tells apart records that share a name. */
  detail: string;
  erase: () => Promise<unknown>;
}

/** Erases a record once the user has typed its name, then leaves the record's screen. */
export function ErasureRow(props: ErasureRowProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SummaryRow
        isDestructive
        leading={<IconTile icon="trash" tone="red" />}
        title={t(`office.erasure.${props.kind}.title`)}
        subtitle={t('office.erasure.hint')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <ErasureSheet {...props} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function ErasureSheet(props: ErasureRowProps & { onClose: () => void }) {
  const { kind, name, detail, erase, onClose } = props;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const [typedName, setTypedName] = useState('');
  const erasure = useApiMutation({
    send: erase,
    refreshes: OFFICE_TOPICS,
    isErrorInline: true,
    successMessage: t('office.erasure.done'),
    onSuccess() {
      selectStudent(undefined);
      onClose();
      closeScreen();
    },
  });

  // The input is in the footer, which the keyboard cannot push out of view.
  const footer = (
    <>
      <LabeledInput
        autoCorrect={false}
        label={t('office.erasure.typeName')}
        value={typedName}
        onChangeText={setTypedName}
        error={erasure.error ? describeError(erasure.error) : undefined}
      />
      <ActionButton
        variant="danger"
        label={t('office.erasure.confirm')}
        disabled={normalizeText(typedName) !== name}
        isBusy={erasure.isPending}
        onPress={erasure.mutate}
      />
    </>
  );

  return (
    <ModalSheet
      isOpen
      title={t(`office.erasure.${kind}.title`)}
      onClose={() => !erasure.isPending && onClose()}
      footer={footer}>
      <Surface variant="inset">
        <Typography selectable variant="label">
          {name}
        </Typography>
        <Typography variant="small" color="muted">
          {detail}
        </Typography>
      </Surface>
      <MessageBanner icon="warning" message={t('office.erasure.warning')} />
      <Typography color="muted">{t(`office.erasure.${kind}.consequences`)}</Typography>
    </ModalSheet>
  );
}
