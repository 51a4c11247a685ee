import { RELATED_CANDIDATE_COUNT } from '@mapire/domain/media';
import { collection, doc, documentId, orderBy, query, where } from 'firebase/firestore';
import { buildPageQuery } from './firestore';

export const MEDIA_LISTS_QUERY_KEY = ['media', 'list'];

/** `filter` is "all" or a key of MEDIA_TYPES. */
export function defineMediaFeedQuery(filter) {
  return {
    queryKey: [...MEDIA_LISTS_QUERY_KEY, 'feed', filter],
    buildSource: (db) =>
      query(
        collection(db, 'mediaItems'),
        where('status', '==', 'published'),
        ...(filter === 'all' ? [] : [where('type', '==', filter)]),
        orderBy('publishedAt', 'desc'),
        orderBy(documentId(), 'desc'),
      ),
    getCursor: (item) => [new Date(item.publishedAt), item.id],
  };
}

export function defineRelatedCandidatesQuery(filter) {
  return {
    queryKey: [...MEDIA_LISTS_QUERY_KEY, 'related', filter],
    buildSource: (db) =>
      buildPageQuery(defineMediaFeedQuery(filter).buildSource(db), RELATED_CANDIDATE_COUNT),
  };
}

export function defineMediaItemQuery(mediaItemId) {
  return {
    queryKey: ['media', 'detail', mediaItemId],
    buildSource: (db) => doc(db, 'mediaItems', mediaItemId),
  };
}
