import { sendRequest, type Schemas } from './client';

export type Today = Schemas['Today'];
export type TodayChild = Schemas['TodayChild'];
export type MissingAllowance = Schemas['TodayMissingAllowance'];

export const fetchToday = () => sendRequest('get', '/today', {});
