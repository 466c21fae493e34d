import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { i18n } from '../locales';
import { describeError } from '../locales/errorMessage';
import { getAdapters, PermissionDeniedError, type PermissionName } from '../platform/adapters';
import { showConfirmation } from './ui';

const TOAST_DURATIONS_MS = { success: 2200, error: 5000 };

function showToast(type: 'success' | 'error', message: string) {
  getAdapters().system.playHaptic(type);
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type, text1: message, visibilityTime: TOAST_DURATIONS_MS[type] });
}

export const playSelectionHaptic = () => getAdapters().system.playHaptic('selection');
export const showSuccess = (message: string) => showToast('success', message);
export const showErrorMessage = (message: string) => showToast('error', message);

function explainDeniedPermission(permission: PermissionName) {
  showConfirmation({
    title: i18n.t(`common.permissions.${permission}.title`),
    message: i18n.t(`common.permissions.${permission}.hint`),
    confirmLabel: i18n.t('common.permissions.openSettings'),
    onConfirm: () => getAdapters().system.openSettings(),
  });
}

/** Tells the user about any thrown value, a denied permission included. */
export function showFailure(error: unknown) {
  if (error instanceof PermissionDeniedError) explainDeniedPermission(error.permission);
  else showErrorMessage(describeError(error));
}

export function confirmDeletion(
  title: string,
  message: string | undefined,
  onConfirm: () => unknown
) {
  showConfirmation({
    title,
    message,
    confirmLabel: i18n.t('common.delete'),
    isDestructive: true,
    onConfirm,
  });
}
