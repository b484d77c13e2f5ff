import {z} from 'zod/v3';
import {epochMsSchema, idSchema, nameSchema} from './common';
import {timestampSchema} from './timestamp';

export const ARTICLE_TOPICS = ['training', 'recovery', 'nutrition', 'wellness'] as const;
export type ArticleTopic = (typeof ARTICLE_TOPICS)[number];

export const articleSchema = z.object({
  id: idSchema,
  title: nameSchema,
  summary: z.string().min(1).max(200),
  topic: z.enum(ARTICLE_TOPICS),
  /** One block per line: `## ` starts a heading, `- ` a list item, anything else is a paragraph. */
  body: z.string().min(1),
  audioUrl: z.string().url(),
  audioSeconds: z.number().int().positive(),
  isComputerVoice: z.boolean(),
  isPro: z.boolean(),
  publishedAt: epochMsSchema,
});
export type Article = z.infer<typeof articleSchema>;

/** Parses the Firestore document into an `Article`. */
export const articleDocumentSchema = articleSchema.extend({publishedAt: timestampSchema});
