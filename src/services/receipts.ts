import { sendRequest, type QueryOf, type Schemas } from './client';

export type ReceiptTarget = Schemas['ReceiptTarget'];
export type ParentReceipt = Schemas['ParentReceipt'];

export const listReceipts = (query: QueryOf<'/receipts'>) =>
  sendRequest('get', '/receipts', { query });

export const remindParents = (body: Schemas['ReceiptReminderInput']) =>
  sendRequest('post', '/receipts/reminders', { body });

export const fetchAcknowledgement = (query: ReceiptTarget) =>
  sendRequest('get', '/acknowledgements', { query });

export const acknowledgeUrgentItem = (body: ReceiptTarget) =>
  sendRequest('post', '/acknowledgements', { body });
