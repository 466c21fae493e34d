import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  LabeledInput,
  MessageBanner,
  ModalSheet,
  Surface,
  Typography,
} from '../../components/ui';
import { selectStudent } from '../../context/account';
import { useApiMutation } from '../../hooks/useApiMutation';
import { describeError } from '../../locales/errorMessage';
import { normalizeText } from '../../rules/text';
import { OFFICE_TOPICS } from './queries';

interface ErasureSheetProps {
  kind: 'student' | 'session';
  /** The user must type it before the button works. */
  name: string;
  /** Tells apart records that share a name. */
  detail: string;
  erase: () => Promise<unknown>;
  onClose: () => void;
}

/** Confirms and performs an erasure, then leaves the record's screen. Unmount it in `onClose`. */
export function ErasureSheet({ kind, name, detail, erase, onClose }: ErasureSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [typedName, setTypedName] = useState('');
  const erasure = useApiMutation({
    send: erase,
    refreshes: OFFICE_TOPICS,
    isErrorInline: true,
    successMessage: t('office.erasure.done'),
    onSuccess() {
      selectStudent(undefined);
      onClose();
      navigation.goBack();
    },
  });

  return (
    <ModalSheet
      isOpen
      title={t(`office.erasure.${kind}.title`)}
      onClose={() => !erasure.isPending && onClose()}
      footer={
        <ActionButton
          variant="danger"
          label={t('office.erasure.confirm')}
          disabled={normalizeText(typedName) !== name}
          isBusy={erasure.isPending}
          onPress={erasure.mutate}
        />
      }>
      <MessageBanner icon="warning" message={t('office.erasure.warning')} />
      <Typography color="muted">{t(`office.erasure.${kind}.consequences`)}</Typography>
      <Surface variant="inset">
        <Typography selectable variant="label">
          {name}
        </Typography>
        <Typography variant="small" color="muted">
          {detail}
        </Typography>
      </Surface>
      <LabeledInput
        autoCorrect={false}
        label={t('office.erasure.typeName')}
        value={typedName}
        onChangeText={setTypedName}
        error={erasure.error ? describeError(erasure.error) : undefined}
      />
    </ModalSheet>
  );
}
