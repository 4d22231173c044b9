import { number, object, string, type StringSchema } from 'yup';
import { COMMENT_LIMIT, commentLength, REPORT_REASONS } from './report';

const QUESTION_ID_LIMIT = 200;
const NOT_AN_OBJECT = 'body must be a JSON object';
const NOT_A_TIME = '${path} must be an ISO 8601 date and time, such as 2027-01-06T09:30:00.000Z';

function text(): StringSchema {
  return string().typeError('${path} must be text');
}

/** Yup checks only the pattern, and `Date` turns 30 February into a day in March. */
function isRealTime(value: string): boolean {
  const clockTime = value.slice(0, 'YYYY-MM-DDTHH:mm:ss'.length);
  return !Number.isNaN(Date.parse(value)) && new Date(`${clockTime}Z`).toJSON() === `${clockTime}.000Z`;
}

export const reportFormSchema = object({
  reason: text().required().oneOf(REPORT_REASONS),
  comment: text().test(
    'max',
    `comment must be at most ${COMMENT_LIMIT} characters`,
    (comment) => commentLength(comment ?? '') <= COMMENT_LIMIT,
  ),
});

export const reportBodySchema = reportFormSchema
  .shape({
    id: text().required().uuid(),
    questionId: text().required().max(QUESTION_ID_LIMIT),
    createdAt: text()
      .required()
      .datetime({ allowOffset: true, message: NOT_A_TIME })
      .test('real-time', NOT_A_TIME, (value) => isRealTime(value ?? '')),
    bankVersion: number()
      .typeError('${path} must be a number')
      .required()
      .integer()
      .min(1)
      .max(Number.MAX_SAFE_INTEGER),
  })
  .noUnknown('a report has no such field: ${unknown}')
  .typeError(NOT_AN_OBJECT)
  .required(NOT_AN_OBJECT)
  .strict();
