import * as yup from 'yup';

import { buildTextSchema } from '../../components/forms/schemas';
import { translateErrorCode } from '../../locales/errorMessage';
import type { LocalSchedule } from '../../rules/homeSchool';
import { fieldLimits } from '../../services/generated/limits';

export const MISSION_LIMITS = fieldLimits.MissionContent;

export interface MissionValues {
  weekNo: number;
  title: string;
  body: string;
  schedule: LocalSchedule;
}

export const missionSchema: yup.ObjectSchema<MissionValues> = yup.object({
  weekNo: yup.number().required(),
  title: buildTextSchema(MISSION_LIMITS.title),
  body: buildTextSchema(MISSION_LIMITS.body),
  schedule: yup
    .mixed<LocalSchedule>()
    .required()
    .test(
      'order',
      () => translateErrorCode('mission_due_before_opening'),
      ({ opensDate, opensTime, dueDate, dueTime }) =>
        `${dueDate} ${dueTime}` > `${opensDate} ${opensTime}`
    ),
});
