import { collection, doc, documentId, orderBy, query, where } from 'firebase/firestore';

/** `collectionName` is "courses" or "mediaItems". A null `status` lists every document. */
export function defineContentListQuery(collectionName, status) {
  return {
    queryKey: [collectionName, 'list', status],
    buildSource: (db) =>
      query(
        collection(db, collectionName),
        ...(status ? [where('status', '==', status)] : []),
        orderBy('createdAt', 'desc'),
        orderBy(documentId(), 'desc'),
      ),
    getCursor: ({ createdAt, id }) => [new Date(createdAt), id],
  };
}

export function defineCourseVideosQuery(courseId) {
  return {
    queryKey: ['courses', 'videos', courseId],
    buildSource: (db) => doc(db, 'courses', courseId, 'private', 'videos'),
  };
}
