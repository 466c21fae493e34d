import type { Schemas } from '../../src/services/client';
import type { ApiClient } from './api';
import { switchChild } from './flows';
import type { Phone } from './phone';

export const fetchLedger = (api: ApiClient, studentId: string) =>
  api.sendRequest<Schemas['AllowanceLedger']>('get', `/students/${studentId}/allowance`);

/** For staff, who choose among many children. */
export async function openLedger(phone: Phone, childName: RegExp) {
  await phone.openSection('allowance');
  await switchChild(phone, childName);
}

export function openWeek(phone: Phone, number: number) {
  return phone.tapButton(new RegExp(`^${phone.t('allowance.week', { number })} · `));
}

export function findSheetField(phone: Phone, childName: string, field: 'paid' | 'spent' | 'note') {
  return phone.findControl(
    'textbox',
    new RegExp(`${childName}.*${phone.t(`allowance.${field}`)}$`)
  );
}
