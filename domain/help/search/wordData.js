/** Abbreviations and clipped speech, with the words that each stands for. */
export const ABBREVIATIONS = {
  apk: 'app',
  apli: 'app',
  apto: 'apartamento',
  av: 'avenida',
  cdo: 'cuando',
  cel: 'celular',
  celu: 'celular',
  cm: 'como',
  cmo: 'como',
  cn: 'con',
  cnd: 'cuando',
  cndo: 'cuando',
  cnto: 'cuanto',
  cod: 'codigo',
  cto: 'cuanto',
  d: 'de',
  dir: 'direccion',
  dnd: 'donde',
  dnde: 'donde',
  dsd: 'desde',
  dsp: 'despues',
  edif: 'edificio',
  edo: 'estado',
  grax: 'gracias',
  hrs: 'horas',
  img: 'imagen',
  info: 'informacion',
  k: 'que',
  m: 'me',
  max: 'maximo',
  min: 'minimo',
  msg: 'mensaje',
  msj: 'mensaje',
  msjs: 'mensajes',
  na: 'nada',
  noti: 'notificacion',
  notif: 'notificacion',
  notis: 'notificaciones',
  nro: 'numero',
  num: 'numero',
  onde: 'donde',
  pa: 'para',
  pal: 'para el',
  paq: 'para que',
  pk: 'porque',
  porq: 'porque',
  pq: 'porque',
  q: 'que',
  qn: 'quien',
  s: 'se',
  sr: 'senor',
  sra: 'senora',
  ta: 'esta',
  tamos: 'estamos',
  tb: 'tambien',
  tel: 'telefono',
  telf: 'telefono',
  tlf: 'telefono',
  tlfn: 'telefono',
  tlfno: 'telefono',
  tmb: 'tambien',
  tngo: 'tengo',
  toy: 'estoy',
  ubi: 'ubicacion',
  ud: 'usted',
  uds: 'ustedes',
  urb: 'urbanizacion',
  x: 'por',
  xa: 'para',
  xk: 'porque',
  xq: 'porque',
  xque: 'porque',
};

/** Words that say nothing about the topic: articles, pronouns, greetings and fillers. */
export const STOP_WORDS = `
  el la los las un una unos unas al del de a en con por para y e o u ni que pero si pues entonces
  aunque lo le les me mi mis se te nos yo tu tus su sus usted ustedes nosotros nuestro nuestra
  ella ellos uno este esta esto estos estas ese esa eso esos esas aqui aca ahi alli alla asi es
  son era ser sea sera seria sido fue fueron estar estan estaba estaban he ha han has hemos habia
  haya muy tan tanto mas menos tambien tampoco bien bueno casi apenas ahora ahorita hoy sobre
  entre segun hola tardes buenas buenos buen saludos gracias favor porfa porfavor porfis xfa
  xfavor plis please disculpe disculpa perdon epa epale oye oiga mira mire chamo chama pana mano
  manito mijo mija chico compa broder senores estimados verga cono naguara guara vaina broma burda
  full tremendo tremenda carrizo caramba carajo dios bendito vergacion molleja pregunta duda ok
  okey osea verdad realmente exactamente simplemente puro pura amable`;

/**
 * General vocabulary that can occur in a question on any topic. A word that is neither here nor in
 * the FAQ phrasings suggests another topic.
 */
export const COMMON_WORDS = `
  abajo abierto abuso acabar acaso acceder acerca acercar actual actualmente acudir adelante
  ademas adentro afectar afuera agarrar agradecer agradezco aguantar alcanzar algo algun alguno
  alrededor altisimo alto amablemente amanecer amanecimos ambos andar anterior anteriormente antes
  apagar aparato aparte apoyo apretar aprieto aproximadamente apuro arrechera arrecho arriba
  asunto atras aun ayuda azul bajar bajito bajo basta bastante bebe beneficio blanco brava caber
  cada caliente calor calvario cama caminar camino camion campo cansado cansancio cara carro cerca
  cerre cierto claro clic click cocinar cola color comenzar comenzo comer comida completamente
  comprobar comun comunicar comunicarme confirmacion confirmar conmigo consejo constante
  constantemente contactar contar contigo convenir conviene copiar corotos correctamente correcto
  correr cosa creer creo cualquier cualquiera cubrir cuidado cumplir dame dan dar das debajo
  debido decidir decision dejar demas demasiado demostrar dentro depender desesperado desespero
  detras devolver diario dieron diferente dificil diga digame digan dio directo dirigir dirigirme
  distinto distribuir documento dormir doy duele durante duro echar efecto electrodomestico
  empeorar empezar empezo emplear encender encima enfermo enfrente enorme entrar entregar
  enviarles equipo escalon especial especifico estamos estoy estuve estuvo evitar exacto existir
  facil faltar fastidio feo fijar fin final fondo francamente frecuente frente frio fuera fuerte
  funcion funcionar ganar gastar general gran grande gris hablar hacen hacia hago harto hasta
  hecho hicieran hicieron hombre hubo iba ido importa importante importar imposible infernal
  ingreso insistir insoportable instalar intentar interesar ir justo ladilla lado lamentablemente
  lavar lejos limpio lindo llamado lleno loco locura lograr madrugar mal manejar mantener mayor
  mediante medio mejor mencionar microondas mientras mio mismo mitad mojado molestar molesto
  momento monton mostrar mover muchacho mucho mueve mujer negro nevera nino nombre normal
  normalmente obtener ocupar ocurre ocurrio ocurrir ofrecer oir ojala otro padecer papel parar
  parecer parte pasar pasillo pedazo pedir pegar pelado pensar pequeno perjudicado pide pidio
  pienso pinchar pleno poco podia poquita poquito porton practicamente preguntar prender preocupar
  presente presionar prestar primer primero principal probar producir promedio propia propio
  proximo puente puerta puesto pulsar quedamos quedar quedo quisieran quizas raro realidad recien
  recoger regular respecto responsable resta resto resultado rojo ruido sabemos sacar seco seguido
  segundo seleccion semanal senalar senor sentir serio servir siempre siguiente simple sirve
  situacion sola soler solo solos sonar soportar soy suceder suelen suelo suena suficiente sufrir
  suponer supongo tal televisor tenemos tener tengo tenia terminar terrible tiempo tiene tienen
  tips tirar tocar tomar total totalmente trabajar traer trajeron trancar tratar traves tuve
  tuvimos ultimamente ultimo usan usar usen uso util utilizar vacia vacio vale vamos van vaya
  vayan veces vecinal ventaja ventilador verde verguenza vez viaje viejo vista vivir voy vuelta`;
