import {collection, getDocs, orderBy, query, type Firestore} from 'firebase/firestore/lite';
import {articleDocumentSchema, type Article} from '../models/article';
import {parseDocuments} from './parseDocuments';
import {withTimeout} from './withTimeout';

/** Returns every article, newest first. The rules refuse the query without an entitlement. */
export async function fetchArticles(firestore: Firestore): Promise<Article[]> {
  const articlesQuery = query(collection(firestore, 'articles'), orderBy('publishedAt', 'desc'));
  return parseDocuments(articleDocumentSchema, (await withTimeout(getDocs(articlesQuery))).docs);
}
