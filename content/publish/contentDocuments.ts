import {Timestamp, type DocumentData} from 'firebase-admin/firestore';
import type {z} from 'zod/v3';
import {articleSchema} from '../../src/models/article';
import {badgeSchema} from '../../src/models/badge';
import {exerciseSchema} from '../../src/models/exercise';
import {programPlanSchema, programSchema, routineSchema} from '../../src/models/program';
import {badges, createArticles, exercises, programs, routines} from '../index';

export interface ContentDocument {
  /** `collection/id`. */
  path: string;
  data: DocumentData;
}

const planDocumentSchema = programPlanSchema.extend({isPro: programSchema.shape.isPro});
const storedArticleSchema = articleSchema.extend({
  publishedAt: articleSchema.shape.publishedAt.transform(ms => Timestamp.fromMillis(ms)),
});

/** Returns every starter document. Throws, naming the path and field, if one is invalid. */
export function createContentDocuments(mediaBaseUrl: string): ContentDocument[] {
  return [
    ...exercises.map(item => createDocument(`exercises/${item.id}`, exerciseSchema, item)),
    ...routines.map(item => createDocument(`routines/${item.id}`, routineSchema, item)),
    ...programs.map(item => createDocument(`programs/${item.id}`, programSchema, item)),
    ...programs.map(item => createDocument(`programPlans/${item.id}`, planDocumentSchema, item)),
    ...badges.map(item => createDocument(`badges/${item.code}`, badgeSchema, item)),
    ...createArticles(mediaBaseUrl).map(item =>
      createDocument(`articles/${item.id}`, storedArticleSchema, item),
    ),
  ];
}

/** Returns the fields of `item` that `schema` declares, so that a program's plan stays out of it. */
export function createDocument(
  path: string,
  schema: z.ZodType<DocumentData, z.ZodTypeDef, unknown>,
  item: unknown,
): ContentDocument {
  const result = schema.safeParse(item);
  if (!result.success) {
    const issues = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid document ${path}: ${issues.join('; ')}`);
  }
  return {path, data: result.data};
}
