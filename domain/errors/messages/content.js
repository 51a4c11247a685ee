export const CONTENT_ERROR_MESSAGES = {
  course_not_found: 'Este curso ya no está disponible.',
  course_payment_required: 'Este curso es de pago. Cómpralo para inscribirte.',
  course_is_free: 'Este curso ahora es gratis, así que no te cobramos nada.',
  course_already_enrolled: 'Ya tienes este curso, así que no te cobramos nada.',
  enrolment_required: 'Inscríbete en el curso para guardar tu avance.',
  lesson_not_found: 'Esa lección ya no forma parte del curso.',
  certificate_not_issued: 'Completa todas las lecciones para recibir tu certificado.',
  certificate_pdf_failed:
    'No pudimos abrir el certificado. Revisa que tengas espacio e intenta de nuevo.',
  course_lessons_required: 'Agrega al menos una lección antes de publicar el curso.',
  course_lessons_kept: 'Un curso que ya se publicó debe conservar al menos una lección.',
  course_was_published:
    'Este curso ya se publicó y puede tener inscritos. Retíralo del catálogo en vez de eliminarlo.',
  video_required: 'Sube un video, o pega su enlace y pulsa «Usar enlace».',
  video_url_uploaded: 'Ese archivo pertenece a otra lección o a otro video. Súbelo de nuevo aquí.',
  video_url_invalid: 'Pega el enlace completo, por ejemplo https://ejemplo.com/video.mp4.',
  video_url_insecure: 'El enlace debe empezar por https:// para que los teléfonos lo reproduzcan.',
  video_metadata_unreadable:
    'No pudimos abrir ese video. Debe ser un archivo MP4, no una página como YouTube.',
};
