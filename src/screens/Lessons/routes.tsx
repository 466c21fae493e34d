export type LessonsParams = {
  LessonList: { lessonId?: string } | undefined;
  LessonCall: { lessonId: string };
};

export const lessonRoutes = <></>;
