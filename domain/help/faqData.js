// A `link` holds a label and either the `deepLink` of a screen or an `emergencyNumber` to dial.

const NEW_REPORT_LINK = { label: 'Hacer un reporte', deepLink: '/new-report' };
const REPORT_LIST_LINK = { label: 'Ver mis reportes', deepLink: '/reports' };
const INDIGENOUS_PROFILE_LINK = { label: 'Ir a Perfil indígena', deepLink: '/indigenous-profile' };
const EMERGENCY_LINK = { label: 'Llamar al 911', emergencyNumber: '911' };

function buildServiceLink(label, subcategory) {
  return { label, deepLink: `/new-report?category=services&subcategory=${subcategory}` };
}

const FILING_FAQS = [
  {
    id: 'create_report',
    question: '¿Cómo hago un reporte?',
    answer:
      'En Inicio, toca el servicio que falla u «Otra falla». Elige el problema, cuenta qué pasa, indica dónde y toca «Enviar reporte». Te damos un número para que lo sigas.',
    links: [NEW_REPORT_LINK],
    relatedIds: ['report_categories', 'report_description', 'report_photos'],
  },
  {
    id: 'report_categories',
    question: '¿Qué puedo reportar?',
    answer:
      'Hay cuatro categorías:\n• Servicios: agua, luz, gas, internet y teléfono.\n• Social: medicamentos, centros de salud, ayudas técnicas, escuelas, vivienda y adultos mayores.\n• Metro de Caracas.\n• Desastres naturales.\nCon perfil indígena tienes además «Pueblos indígenas». No recibimos otros temas ni denuncias contra personas.',
    links: [NEW_REPORT_LINK],
    relatedIds: ['create_report', 'indigenous_profile', 'emergency'],
  },
  {
    id: 'report_description',
    question: '¿Qué escribo en la descripción?',
    answer:
      'Cuenta qué pasa, desde cuándo y a cuántos afecta, con entre 20 y 1.000 caracteres. Por ejemplo: «Llevamos cuatro días sin agua en todo el edificio». Al elegir el problema te sugerimos una frase para empezar.',
    links: [NEW_REPORT_LINK],
    relatedIds: ['report_photos', 'report_location', 'edit_report'],
  },
  {
    id: 'report_photos',
    question: '¿Puedo agregar fotos?',
    answer:
      'Sí, hasta 4, de la cámara o de la galería, antes de enviar el reporte. Son opcionales y las reducimos para ahorrar tus datos (hasta 5 MB cada una). Primero sale el texto y después suben las fotos. No se pueden adjuntar videos. Si las fotos no están disponibles, el formulario te lo dice.',
    links: [NEW_REPORT_LINK],
    relatedIds: ['report_description', 'offline_drafts', 'privacy'],
  },
  {
    id: 'report_location',
    question: '¿Cómo indico dónde es la falla?',
    answer:
      'Elige la parroquia: puedes buscarla por el nombre de tu zona. Si estás en el lugar, toca «Usar mi ubicación». Si no, o si el GPS falla o no quieres darle permiso, escribe la dirección con un punto de referencia. En el Metro basta con la estación.',
    links: [NEW_REPORT_LINK],
    relatedIds: ['privacy', 'edit_report', 'report_description'],
  },
  {
    id: 'offline_drafts',
    question: '¿Puedo reportar sin internet?',
    answer:
      'Sí. Toca «Enviar reporte» y queda como borrador en tu teléfono: sale solo cuando haya señal y tengas la app abierta. Lo que dejes a medias también se guarda, en Reportes › Borradores, hasta que lo termines o lo descartes.',
    links: [REPORT_LIST_LINK],
    relatedIds: ['report_number', 'telecommunications', 'create_report'],
  },
  {
    id: 'report_cost',
    question: '¿Reportar cuesta algo?',
    answer:
      'No. Reportar y seguir tu reporte es gratis; solo gastas los datos de tu conexión. Mapire nunca te pide dinero para atender un reporte ni para apurarlo.',
    links: [NEW_REPORT_LINK],
    relatedIds: ['create_report', 'offline_drafts', 'response_time'],
  },
];

const TRACKING_FAQS = [
  {
    id: 'report_status',
    question: '¿Cómo va mi reporte?',
    answer:
      'En la pestaña Reportes están todos los tuyos con su estatus. Abre uno para ver cada paso y las notas del equipo de atención.',
    links: [REPORT_LIST_LINK],
    relatedIds: ['status_meaning', 'response_time', 'add_comment'],
  },
  {
    id: 'status_meaning',
    question: '¿Qué significa cada estatus?',
    answer:
      '• Enviado: lo recibimos y espera su turno.\n• En revisión: el equipo lo está evaluando.\n• En proceso: se está atendiendo.\n• Resuelto: el equipo lo dio por solucionado.\n• Rechazado: no procede, y una nota dice por qué.\n• Retirado: tú lo cancelaste.',
    links: [REPORT_LIST_LINK],
    relatedIds: ['response_time', 'rejected_report', 'unresolved_report'],
  },
  {
    id: 'response_time',
    question: '¿Cuánto tardan en atenderlo?',
    answer:
      'No hay un plazo garantizado: depende de la falla y de quien debe repararla. El equipo ve primero los reportes urgentes y luego los más antiguos, así que repetirlo no lo adelanta. Cada avance te llega a Avisos.',
    links: [REPORT_LIST_LINK],
    relatedIds: ['report_status', 'notifications', 'add_comment'],
  },
  {
    id: 'report_number',
    question: '¿Dónde veo el número de mi reporte?',
    answer:
      'Empieza por L58 y te lo damos cuando el reporte nos llega; un borrador todavía no tiene. No hace falta anotarlo: está en la lista de Reportes y arriba en el detalle. Escríbelo aquí y te digo cómo va.',
    links: [REPORT_LIST_LINK],
    relatedIds: ['report_status', 'offline_drafts', 'status_meaning'],
  },
  {
    id: 'edit_report',
    question: '¿Puedo corregir un reporte?',
    answer:
      'Un borrador se puede editar, pero un reporte enviado no. Mientras diga «Enviado», agrega un comentario con el dato correcto, o retíralo y haz otro. Después podrás aclararlo cuando el equipo te deje una nota.',
    links: [REPORT_LIST_LINK],
    relatedIds: ['add_comment', 'withdraw_report', 'offline_drafts'],
  },
  {
    id: 'add_comment',
    question: '¿Cómo agrego un comentario?',
    answer:
      'Abre el reporte y escribe en la barra de abajo. Puedes comentar mientras diga «Enviado». Después, y hasta que se cierre, puedes responder cuando el equipo te deje una nota.',
    links: [REPORT_LIST_LINK],
    relatedIds: ['edit_report', 'report_status', 'notifications'],
  },
  {
    id: 'withdraw_report',
    question: '¿Cómo retiro un reporte?',
    answer:
      'Ábrelo y toca «Retirar reporte», al final. Solo se puede mientras diga «Enviado», y no se deshace. Si el equipo ya lo tomó y te dejó una nota, respóndele que ya no hace falta.',
    links: [REPORT_LIST_LINK],
    relatedIds: ['edit_report', 'add_comment', 'status_meaning'],
  },
  {
    id: 'rejected_report',
    question: '¿Por qué rechazaron mi reporte?',
    answer:
      'Todo rechazo lleva una nota con el motivo: abre el reporte para leerla. Un reporte rechazado no se reabre, pero si la falla sigue toca «Reportar de nuevo» y completa lo que haya faltado.',
    links: [REPORT_LIST_LINK, NEW_REPORT_LINK],
    relatedIds: ['report_description', 'report_categories', 'report_location'],
  },
  {
    id: 'unresolved_report',
    question: 'Dice «Resuelto», pero la falla sigue',
    answer:
      'Abre el reporte y responde «No» a «¿Se resolvió?». Preparamos un reporte de seguimiento con los mismos datos; al enviarlo, el equipo lo recibe marcado y enlazado al anterior.',
    links: [REPORT_LIST_LINK],
    relatedIds: ['response_time', 'report_photos', 'status_meaning'],
  },
  {
    id: 'notifications',
    question: '¿Me avisan cuando haya cambios?',
    answer:
      'Sí. Cada cambio de estatus y cada nota llegan a Avisos, en la campana de Inicio. En los ajustes de notificaciones ves si tu teléfono puede recibirlas, y eliges cuáles quieres y tus horas de silencio. No avisamos por SMS ni por correo.',
    links: [
      { label: 'Ver mis avisos', deepLink: '/inbox' },
      { label: 'Ajustar notificaciones', deepLink: '/notification-settings' },
    ],
    relatedIds: ['report_status', 'status_meaning', 'privacy'],
  },
];

const PROBLEM_FAQS = [
  {
    id: 'emergency',
    question: '¿Qué hago en una emergencia?',
    answer:
      'Si hay heridos, fuego o alguien en peligro, llama ya al 911. Un reporte no reemplaza esa llamada: Mapire no envía ambulancias, bomberos ni policía.',
    links: [EMERGENCY_LINK],
    relatedIds: ['natural_disaster', 'gas', 'electricity'],
  },
  {
    id: 'water',
    question: '¿Cómo reporto una falla de agua?',
    answer:
      'En Servicios › Agua, elige si estás sin agua o si es una tubería rota, agua turbia, aguas negras o baja presión. Cuenta desde cuándo pasa.',
    links: [buildServiceLink('Reportar falla de agua', 'water')],
    relatedIds: ['response_time', 'report_photos', 'report_location'],
  },
  {
    id: 'electricity',
    question: '¿Cómo reporto una falla de luz?',
    answer:
      'En Servicios › Electricidad, elige apagón, bajones, transformador, cable o poste caído, o alumbrado. Si hay un cable en el piso o chispas, aléjate y llama al 911.',
    links: [buildServiceLink('Reportar falla de luz', 'electricity'), EMERGENCY_LINK],
    relatedIds: ['offline_drafts', 'response_time', 'report_location'],
  },
  {
    id: 'gas',
    question: '¿Cómo reporto una falla de gas?',
    answer:
      'Si huele a gas, no enciendas nada, sal del lugar y llama al 911. Para reportar, ve a Servicios › Gas y elige: no llega la bombona, fuga, cilindro dañado o gas directo.',
    links: [buildServiceLink('Reportar falla de gas', 'gas'), EMERGENCY_LINK],
    relatedIds: ['response_time', 'emergency', 'report_cost'],
  },
  {
    id: 'telecommunications',
    question: '¿Cómo reporto el internet o el teléfono?',
    answer:
      'En Servicios › Telecomunicaciones, elige sin internet, sin tono, sin señal o cable cortado, y dinos cuál es tu operadora. Sin conexión, el reporte se guarda y sale cuando vuelva la señal y tengas la app abierta.',
    links: [buildServiceLink('Reportar internet o teléfono', 'telecommunications')],
    relatedIds: ['offline_drafts', 'response_time', 'report_description'],
  },
  {
    id: 'metro',
    question: '¿Cómo reporto un problema del Metro?',
    answer:
      'En la categoría Metro puedes reportar retrasos, escaleras o ascensores, aire acondicionado, torniquetes o tarjetas, iluminación y limpieza. Elige la estación; no hace falta dirección.',
    links: [{ label: 'Reportar en el Metro', deepLink: '/new-report?category=metro' }],
    relatedIds: ['offline_drafts', 'report_photos', 'emergency'],
  },
  {
    id: 'natural_disaster',
    question: '¿Cómo reporto un desastre natural?',
    answer:
      'Primero ponte a salvo y, si hay alguien en peligro, llama al 911. Luego, en Desastres naturales, reporta la inundación, el deslizamiento, el daño por sismo, el incendio forestal o el árbol caído. Estos reportes entran como urgentes.',
    links: [
      EMERGENCY_LINK,
      { label: 'Reportar un desastre', deepLink: '/new-report?category=natural_disaster' },
    ],
    relatedIds: ['emergency', 'report_location', 'offline_drafts'],
  },
];

const ACCOUNT_FAQS = [
  {
    id: 'privacy',
    question: '¿Quién ve mi reporte?',
    answer:
      'Solo tú y el equipo de atención. No es público, pero tampoco anónimo: el equipo puede ver tu nombre, y queda registrado cada vez que consulta tu cédula o tu teléfono. Los demás solo ven cuántos reportes de una falla hay en la parroquia, a partir de 3.',
    links: [{ label: 'Cómo cuidamos tus datos', deepLink: '/privacy' }],
    relatedIds: ['report_location', 'report_photos', 'notifications'],
  },
  {
    id: 'indigenous_profile',
    question: '¿Qué es el perfil indígena?',
    answer:
      'Si perteneces a un pueblo indígena, decláralo en tu Perfil con tu pueblo y tu comunidad; no pedimos constancia. Te da la categoría «Pueblos indígenas» y los reportes para otra persona o para tu comunidad. Puedes cambiarlo o quitarlo cuando quieras.',
    links: [INDIGENOUS_PROFILE_LINK],
    relatedIds: ['collective_report', 'third_party_report', 'privacy'],
  },
  {
    id: 'third_party_report',
    question: '¿Puedo reportar por otra persona?',
    answer:
      'Sí, si tienes perfil indígena: en el reporte elige «Para otra persona», escribe su nombre e indica dónde está. Su cédula es opcional. Sin ese perfil, reporta la falla a tu nombre con la dirección donde ocurre.',
    links: [NEW_REPORT_LINK],
    relatedIds: ['indigenous_profile', 'collective_report', 'report_location'],
  },
  {
    id: 'collective_report',
    question: '¿Cómo hago un reporte colectivo?',
    answer:
      'Con perfil indígena, elige «Para mi comunidad» y escribe su nombre y cuántas personas están afectadas (2 o más). Sin ese perfil, cada vecino hace su reporte, y el equipo ve juntos los de una misma falla de servicio en la parroquia.',
    links: [NEW_REPORT_LINK],
    relatedIds: ['indigenous_profile', 'third_party_report', 'report_location'],
  },
];

export const FAQ_SECTIONS = [
  { title: 'Hacer un reporte', faqs: FILING_FAQS },
  { title: 'Fallas y emergencias', faqs: PROBLEM_FAQS },
  { title: 'Seguir tu reporte', faqs: TRACKING_FAQS },
  { title: 'Tus datos y tu comunidad', faqs: ACCOUNT_FAQS },
];
