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
  okey osea verdad realmente exactamente simplemente puro pura puros puras amable`;

/**
 * General vocabulary that can occur in a question on any topic. A word that is neither here nor in
 * the FAQ phrasings suggests another topic.
 */
export const COMMON_WORDS = `
  abajo abierto abuso acabar acaso acceder acerca acercar actual actualmente acudir adelante
  ademas adentro afectar afuera agarrar agradecer agradezco aguantar alcanzar algo algun algunas
  alguno algunos alrededor altisimo alto amablemente amanecer amanecimos ambos andar animales
  ante anterior anteriormente antes apagar aparato aparte apenas apoyo apretar aprieto
  aproximadamente apuro aquel aquella arrechera arrecho arriba asunto atras aun ayuda azul bajar
  bajito bajo basta bastante bebe beneficio blanco brava caber cada caliente calor calvario cama
  caminar camino camion campo cansado cansancio cara carro carros cerca cerre cierto claro
  clasico clic click cocinar cola color comenzar comenzo comer comida completamente comprobar
  comun comunicar comunicarme comunico condominio confirmacion confirmar conmigo consejo
  constante constantemente contactar contar contigo continuar convenir conviene copiar corotos
  correctamente correcto correr cosa cree creen creer creo cruz cualquier cualquiera cubrir
  cuentas cuento cuestion cuidado cumplir cuya cuyo dame dan dar das debajo debido decidir
  decision dejar demas demasiada demasiado demostrar dentro depender derecho desesperado
  desespero detras devolver diario dieron diferente dificil diga digame digan dije dijiste dio
  directo dirigir dirigirme diseno distinto distribuir documento dormir doy duele durante
  durisimo duro echar efectiva efecto electrodomestico ello empeorar empezar empezo emplear
  encender encima enfermo enfrente enorme enseguida entrar entregar enviarles equipo eran
  escalon especial especifico estamos estando estoy estuve estuvo evitar exacto existir facil
  faltar fastidio feo fijar fin final finalmente fondo forma formas francamente frecuente frente
  frio fuera fuerte fui fuimos funcion funcionar ganar gastar general gran grande gris hablar
  habra hacen hacia haciendo hago harto hasta hecha hecho hechos hicieran hicieron hombre hubo
  iba idea ido igualmente importa importante importar imposible infernal ingreso insistir
  insoportable instalar intentar interesa interesan interesar ir junto justo kit ladilla lado
  lamentablemente lavar lejos les limpio lindo lista llamado lleno loco locura lograr madrugar
  mal mandaron manejar mantener marcar marco maria marque mayor mediante medio mejor mencionar
  mia microondas mientras mio mios misma mismas mismo mismos mitad mojado molestar molesto
  momento monton mostrar mover muchacho mucho muestran mueve mujer negro nevera nino nombre
  normal normalmente nuestras nuestros obtener ocupar ocurre ocurrio ocurrir ofrecer oir ojala
  ojos otro padecer pais papel parar pararme pare parecer paren paro parte pasado pasando pasar
  pasaron pase pasillo paso pedazo pedi pedimos pedir pegar pelado pena pensar pequeno
  perjudicado pide pidio pienso pinchar planta plantear plantee platabanda platos pleno poco
  podia poquita poquito porton practicamente preguntar prender preocupar presente presionar
  prestar primer primero principal probar producir promedio propia propio proximo puente puerta
  puesto pulsar puso queda quedamos quedan quedar quedaron quede quedo quemo quienquiera
  quisieran quizas raro ratico realidad realmente recien recoger regular respecto responsable
  resta resto resulta resultado rojo ruido sabemos sabido sacar salada seco seguido segundo
  seleccion semanal senalar senalo senor sentir serio servir siempre siendo sierra siga sigan
  siguiente simple sino sirve situacion sola soler solo solos sonar soportar soy suceder suelen
  suelo suena sueno suficiente sufrir supe suponer supongo suya suyo tal tanta tantas tantos
  tecnicas televisor tenemos tener tenga tengan tengo tenia teniendo terminar terrible test
  tiempo tiene tienen tips tirado tirados tirar tocar tomar total totalmente trabajar traer
  trajeron trancar tras tratar traves tuve tuviera tuvieron tuvimos tuyo ultimamente ultimo usan
  usar usen uso util utilizar vacia vacio vale vamos van vaya vayan veces vecinal venda vengo
  ventaja ventilador verde verguenza vez viaje viejo vine visita vista vivir volo voy vuelta
  zinc`;
