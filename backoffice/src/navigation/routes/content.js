import { IoPlayCircleOutline, IoSchoolOutline } from 'react-icons/io5';
import { CoursesPage } from '../../pages/content/CoursesPage.jsx';
import { MediaItemsPage } from '../../pages/content/MediaItemsPage.jsx';

export const CONTENT_ROUTES = [
  {
    path: '/courses',
    titleKey: 'content.courses.title',
    icon: IoSchoolOutline,
    role: 'content_admin',
    Component: CoursesPage,
  },
  {
    path: '/videos',
    titleKey: 'content.mediaItems.title',
    icon: IoPlayCircleOutline,
    role: 'content_admin',
    Component: MediaItemsPage,
  },
];
