import { lazy } from 'react';
import { IoPlayCircleOutline, IoSchoolOutline } from 'react-icons/io5';

export const CONTENT_ROUTES = [
  {
    path: '/courses',
    titleKey: 'content.courses.title',
    icon: IoSchoolOutline,
    role: 'content_admin',
    Component: lazy(() => import('../../pages/content/CoursesPage.jsx')),
  },
  {
    path: '/videos',
    titleKey: 'content.mediaItems.title',
    icon: IoPlayCircleOutline,
    role: 'content_admin',
    Component: lazy(() => import('../../pages/content/MediaItemsPage.jsx')),
  },
];
