import type { SourceFile } from '../platform/adapters';
import {
  sendRequest,
  sendUpload,
  type QueryOf,
  type RequestOptions,
  type Schemas,
  type UploadOptions,
} from './client';
import { uploadLimits } from './generated/limits';

export type Lesson = Schemas['LessonView'];
export type LessonPeriod = QueryOf<'/lessons'>['period'];
export type LessonTime = Schemas['LessonTime'];

export const MAX_RECORDING_BYTES = uploadLimits.attachLessonRecording['x-max-bytes'];

export const listLessons = (query: QueryOf<'/lessons'>) =>
  sendRequest('get', '/lessons', { query });

export const fetchLesson = (id: string) => sendRequest('get', '/lessons/{id}', { path: { id } });

export const listLessonTeachers = (studentId: string) =>
  sendRequest('get', '/students/{id}/lesson-teachers', { path: { id: studentId } });

export const scheduleLessons = (body: Schemas['LessonInput'], options: RequestOptions) =>
  sendRequest('post', '/lessons', { body, ...options });

export const moveLesson = (id: string, body: LessonTime) =>
  sendRequest('put', '/lessons/{id}/time', { path: { id }, body });

export const cancelLesson = (id: string) =>
  sendRequest('post', '/lessons/{id}/cancel', { path: { id } });

export const removeLesson = (id: string) =>
  sendRequest('delete', '/lessons/{id}', { path: { id } });

export const attachRecording = (id: string, file: SourceFile, options: UploadOptions) =>
  sendUpload('/lessons/{id}/recording', file, { path: { id }, ...options });

export const removeRecording = (id: string) =>
  sendRequest('delete', '/lessons/{id}/recording', { path: { id } });
