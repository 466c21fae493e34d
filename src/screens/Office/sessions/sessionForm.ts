import { addDays, format, parseISO } from 'date-fns';
import * as yup from 'yup';

import { buildIntegerSchema, buildTextSchema } from '../../../components/forms/schemas';
import { getServerNow } from '../../../context/account';
import { i18n } from '../../../locales';
import { describeError, translateErrorCode } from '../../../locales/errorMessage';
import { formatDate } from '../../../locales/format';
import { ApiError } from '../../../services/apiError';
import { fieldLimits } from '../../../services/generated/limits';
import type { SessionInput } from '../../../services/sessions';
import type { Session } from '../../../services/students';

const limits = fieldLimits.SessionInput;
const DEFAULT_TIME_ZONE = 'Asia/Manila';
const DEFAULT_CAMP_DAY_COUNT = 28;
const COORDINATES_PATTERN = /^\(?(-?\d+(?:\.\d+)?)\s*[,\s]\s*(-?\d+(?:\.\d+)?)\)?$/;

/** Reads "latitude, longitude" as a map app copies it. Returns undefined for anything else. */
export function parseCoordinates(text: string) {
  const match = text.trim().match(COORDINATES_PATTERN);
  if (!match) return undefined;
  const [campLat, campLng] = [Number(match[1]), Number(match[2])];
  const isInRange =
    Math.abs(campLat) <= limits.campLat.maximum && Math.abs(campLng) <= limits.campLng.maximum;
  return isInRange ? { campLat, campLng } : undefined;
}

export const formatCoordinates = ({ campLat, campLng }: Session) => `${campLat}, ${campLng}`;

export function computeDefaultCampEnd(campStart: string) {
  return format(addDays(parseISO(campStart), DEFAULT_CAMP_DAY_COUNT - 1), 'yyyy-MM-dd');
}

export const sessionSchema = yup.object({
  name: buildTextSchema(limits.name),
  campStart: yup.string().defined(),
  campEnd: yup
    .string()
    .defined()
    .test(
      'order',
      () => translateErrorCode('invalid_camp_dates'),
      (campEnd, { parent }) => campEnd >= parent.campStart
    ),
  coordinates: yup
    .string()
    .defined()
    .test(
      'coordinates',
      () => i18n.t('office.sessions.invalidCoordinates'),
      (text) => parseCoordinates(text) !== undefined
    ),
  address: buildTextSchema(limits.address),
  emergencyPhone: buildTextSchema(limits.emergencyPhone),
  weeklyAllowance: buildIntegerSchema(limits.weeklyAllowance),
  timeZone: buildTextSchema({ ...limits.timeZone, minLength: 1 }),
});

export type SessionValues = yup.InferType<typeof sessionSchema>;

/** A new session starts with the site and allowance of `latest`, since camps return to one site. */
export function buildNewSessionValues(latest: Session | undefined): SessionValues {
  const campStart = format(getServerNow(), 'yyyy-MM-dd');
  return {
    name: '',
    campStart,
    campEnd: computeDefaultCampEnd(campStart),
    coordinates: latest ? formatCoordinates(latest) : '',
    address: latest?.address ?? '',
    emergencyPhone: latest?.emergencyPhone ?? '',
    weeklyAllowance: String(latest?.weeklyAllowance ?? 0),
    timeZone: latest?.timeZone ?? DEFAULT_TIME_ZONE,
  };
}

export function buildSessionValues(session: Session): SessionValues {
  const { name, campStart, campEnd } = session;
  return { ...buildNewSessionValues(session), name, campStart, campEnd };
}

export function buildSessionInput({ coordinates, ...values }: SessionValues): SessionInput {
  const position = parseCoordinates(coordinates);
  if (!position) throw new Error(`coordinates "${coordinates}" were not validated`);
  return { ...values, ...position, weeklyAllowance: Number(values.weeklyAllowance) };
}

/** The server names dates as YYYY-MM-DD. */
export function describeSessionError(error: unknown) {
  if (!(error instanceof ApiError)) return describeError(error);
  const { weekStart, homeSchoolEnd } = error.params;
  return translateErrorCode(error.code, {
    ...error.params,
    ...(weekStart && { weekStart: formatDate(weekStart) }),
    ...(homeSchoolEnd && { homeSchoolEnd: formatDate(homeSchoolEnd, 'dateWithYear') }),
  });
}
