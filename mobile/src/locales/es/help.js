export const help = {
  title: 'Ayuda',
  assistantName: 'Asistente de reportes',
  assistantNote: 'Respuestas automáticas',
  greeting: 'Hola, {{name}}',
  introduction: 'Pregúntame cómo reportar, cuéntame qué falla o consulta cómo va tu reporte.',
  suggestionsTitle: 'Puedes preguntar',
  placeholder: 'Escribe tu pregunta',
  send: 'Enviar pregunta',
  searching: 'Buscando la respuesta…',
  declined:
    'Eso no lo sé responder: solo sé de los reportes de Mapire. Elige una de estas preguntas o dímelo en pocas palabras. En una emergencia, llama al 911.',
  courtesies: {
    greeting: '¡Hola! Cuéntame qué falla o qué quieres saber de tus reportes.',
    thanks: '¡A la orden! Aquí estoy si tienes otra duda.',
  },
  faqTitle: 'Preguntas frecuentes',
  offlineMessage: 'El asistente necesita señal, pero las preguntas frecuentes no.',
  unreachable: 'El asistente no respondió.',
  report: {
    shortcut: 'Hablar de mi reporte',
    pickerTitle: '¿De cuál reporte?',
    question: '¿Cómo va mi reporte {{number}}?',
    latest: 'Así va tu último reporte:',
    numbered: 'Así va tu reporte:',
    noReports: 'Cuando hagas uno, pregúntame por él y te digo cómo va.',
    notFound:
      'No encontré el reporte {{number}} entre los tuyos. Revisa el número o toca «Hablar de mi reporte».',
    updatedAt: 'Último cambio: {{dateTime}}',
    lastNote: 'Última nota del equipo',
    noNote: 'El equipo no ha dejado notas.',
    open: 'Ver el reporte',
  },
};
