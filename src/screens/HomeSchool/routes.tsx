export type HomeSchoolParams = {
  HomeSchool: undefined;
  SubmissionDetail: { submissionId: string };
  ReviewQueue: undefined;
};

export const homeSchoolRoutes = <></>;
