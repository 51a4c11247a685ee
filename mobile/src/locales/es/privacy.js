// Each sentence states what firestore.rules and the functions enforce. Change them together.
export const privacy = {
  title: 'Cómo cuidamos tus datos',
  summaryTitle: 'Quién ve qué',
  summary:
    'Nada de lo que haces en Mapire es público. Cada persona del equipo ve solo lo que su trabajo necesita.',
  topics: {
    reports: {
      title: 'Tus reportes',
      paragraphs: [
        'Los ves tú y el equipo que atiende reportes: el texto, las fotos, el lugar y tus comentarios. Un borrador lo ves solo tú.',
        'Tus vecinos ven únicamente cuántos reportes hay de una falla de agua, luz, gas, teléfono o internet en la parroquia, y solo si son 3 o más.',
      ],
    },
    identity: {
      title: 'Tu nombre y tu cédula',
      paragraphs: [
        'El equipo que atiende tus reportes ve tu nombre y la inicial de tu apellido. Tu cédula, tu teléfono y tu correo le salen tapados: puede destaparlos, y cada vez queda registrado quién lo hizo.',
        'Quienes administran Mapire pueden buscar tu cuenta si ya saben tu cédula, tu teléfono o tu correo. Eso también queda registrado. Si suspenden tu cuenta o reclamas una cédula, ven además tu teléfono o correo.',
        'Las demás personas nunca ven tu cédula.',
      ],
    },
    indigenousProfile: {
      title: 'Tu perfil indígena',
      paragraphs: [
        'Es opcional y lo quitas cuando quieras. Las demás personas no lo ven.',
        'Si usas una categoría indígena o reportas por otra persona o por tu comunidad, el equipo que atiende ese reporte sabrá que lo tienes.',
      ],
    },
    location: {
      title: 'Tu ubicación y tus fotos',
      paragraphs: [
        'Usamos el GPS solo mientras llenas un reporte, y siempre puedes escribir la dirección en su lugar.',
        'A las fotos les quitamos la ubicación y los demás datos ocultos antes de enviarlas. Los videos se envían tal como están.',
      ],
    },
    chat: {
      title: 'Tus chats',
      paragraphs: [
        'En Mapire los ven solo tú y la otra persona. Si alguien denuncia un mensaje, quienes administran Mapire ven ese mensaje y los dos nombres, no la conversación.',
        'Los chats se guardan en nuestros servidores y no tienen cifrado de extremo a extremo. Quien tenga el enlace de una foto, un video o un audio puede abrirlo.',
        'Quien sepa tu teléfono o tu correo puede encontrarte y ver tu nombre. Puedes apagar eso en tu perfil.',
      ],
    },
    payments: {
      title: 'Tus compras y pagos',
      paragraphs: [
        'El número de tu tarjeta va directo al procesador de pagos. Mapire guarda solo la marca, el tipo, los últimos 4 dígitos y un código para cobrarla.',
        'El equipo que prepara tus pedidos ve qué compraste, tu nombre, tu teléfono o correo y dónde entregarlo.',
        'Si un pago tuyo queda sin confirmar, ese equipo ve tu nombre, tu teléfono o correo, qué pagaste y el monto, para reclamarlo.',
      ],
    },
    phone: {
      title: 'En tu teléfono',
      paragraphs: [
        'Guardamos una copia de lo último que viste para que la app funcione sin señal. Se borra al cerrar sesión. Lo que no has enviado se queda, y la app solo lo muestra si vuelves a entrar tú.',
        'Los avisos dicen quién te escribió, pero nunca muestran el texto de un mensaje, de un reporte ni de una nota.',
      ],
    },
    servers: {
      title: 'Dónde se guardan',
      paragraphs: [
        'Tus datos están en servidores de Google (Firebase), fuera de Venezuela. El personal técnico que los mantiene tiene acceso a ellos.',
        'Si la app falla, enviamos un informe técnico al servicio Sentry, sin tu nombre, tus contactos ni lo que escribiste.',
      ],
    },
    deletion: {
      title: 'Si eliminas tu cuenta',
      paragraphs: [
        'Borramos tus datos personales, tus mensajes, tus fotos y tus certificados.',
        'De tus reportes quedan el tipo de falla, la zona, las fechas y las respuestas del equipo. De tus compras y pagos, los productos, los montos y las fechas. Nada de eso queda unido a tu cuenta.',
      ],
    },
  },
};
