const getCourseId = ({ params }) => params?.courseId;

export const CONTENT_ROUTES = [
  {
    name: 'Courses',
    path: 'courses',
    getComponent: () => require('../../screens/courses/CourseListScreen').CourseListScreen,
  },
  {
    name: 'CourseDetail',
    path: 'courses/:courseId',
    getId: getCourseId,
    getComponent: () => require('../../screens/courses/CourseDetailScreen').CourseDetailScreen,
  },
  {
    name: 'CourseCheckout',
    getComponent: () => require('../../screens/courses/CourseCheckoutScreen').CourseCheckoutScreen,
  },
  {
    name: 'Lesson',
    getId: getCourseId,
    getComponent: () => require('../../screens/courses/LessonScreen').LessonScreen,
  },
  {
    name: 'Certificates',
    path: 'certificates',
    getComponent: () =>
      require('../../screens/courses/CertificateListScreen').CertificateListScreen,
  },
  {
    name: 'MediaFeed',
    path: 'videos',
    getComponent: () => require('../../screens/media/MediaFeedScreen').MediaFeedScreen,
  },
  {
    name: 'MediaDetail',
    path: 'videos/:mediaItemId',
    getId: ({ params }) => params?.mediaItemId,
    getComponent: () => require('../../screens/media/MediaDetailScreen').MediaDetailScreen,
  },
];
