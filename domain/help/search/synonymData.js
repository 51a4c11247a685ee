// Each key is a concept, and its value lists the words and phrases that express it, separated by
// commas. Regular inflections match through their stem, so only irregular forms need an entry, and
// those whose stem belongs to two concepts ("caso" and "casa").

/** Filing and following a report. */
export const REPORTING_SYNONYMS = {
  report: `
    reporte, reportes, reportar, reporto, reportado, reportando, denuncia, denunciar, reclamo,
    reclamar, queja, quejarme, caso, casos, solicitud, solicitudes, ticket, incidencia,
    incidente, peticion, requerimiento, planteamiento, expediente, mi reporte, mi denuncia,
    mi reclamo, mi caso, mi queja, mi solicitud, reportarlo, reportarla, lo mio, lo que mande,
    lo que envie, lo que reporte, lo que denuncie, lo que les mande, lo que les escribi,
    lo que les plantee, lo que ya mande, lo que ya envie, diligencia, gestion, mi tramite,
    lo que meti, lo que pedi, lo que puse`,
  create: `
    crear, hacer, hago, haga, montar, levantar, registrar, formular, generar, realizar, abrir,
    abro, iniciar, presentar, introducir, meter, meto, procesar, hacemos, hacerlo, ponerla,
    arrancar, asentar, formalizar, exponer, tramitar, interponer, consignar, radicar`,
  created: `
    hice, hizo, hicimos, puse, pusimos, meti, levante, realice, abri, monte un, monte una`,
  steps: `
    pasos, paso a paso, procedimiento, instrucciones, guia, guiame, tutorial, requisitos,
    empiezo, comienzo, primera vez, ensename, orientame, el proceso para, el proceso de,
    por donde empezar, ensenenme, ensenar, orientar, guiar, que es lo primero, lo primero que,
    por donde se empieza, por donde arranco, de la mano, como procedo, como funciona esto,
    soy nueva, soy nuevo, nunca he usado, no se usar, no se manejar, ahora que sigue`,
  send: 'enviar, envio, envie, mandar, mando, mande',
  status: `
    estatus, status, estado, estados, etapa, etapas, fase, fases, etiqueta,
    orden de los estatus, letrero, letrerito, cartelito, circulito, barritas, barra de avance,
    barra de progreso`,
  colour: `
    color, colores, azul, verde, gris, rojo, roja, morada, anaranjado, naranja, en amarillo,
    el amarillo`,
  progress: `
    seguimiento, avance, avances, avanzo, progreso, rastrear, monitorear, evolucion, como va,
    como vamos, en que va, por donde va, en que quedo, en que anda, como sigue, como marcha,
    que paso con, que ha pasado con, que hubo de, que fue de, que se sabe, que hay de, novedad,
    novedades, noticias de mi, noticias del, que ha sido de, como esta mi, como esta lo,
    historial, como va lo, actualizacion de mi, ha caminado, se ha movido, lo movieron,
    ya movieron, algo nuevo, ha adelantado, que han hecho, que razon, en que punto,
    en que parte va, alguna noticia, hay noticias, ya le pararon, ya lo vieron, ya lo agarraron,
    la agarraron, lo asignaron, le asignaron, engavetado, cartas en el asunto, en que estado,
    como quedo lo, como van mis, como van con, como van los, mas nunca supe, no he sabido,
    si hay algo, hay respuesta, ya revisaron, ya procesaron, ya aprobaron, en que esta,
    sigue activa, sigue activo`,
  view: `
    ver, veo, verlo, vea, ve, ven, vean, vera, vio, vieron, visto, mirar, miro, visualizar,
    visible, leer, leen, leyo, leyeron, leo, vemos, verla, viendo, lee, lean, a la vista`,
  check: 'consultar, revisar, reviso, chequear, checar, verificar, averiguar',
  meaning: `
    significa, significado, quiere decir, quieren decir, quiso decir, se refiere, se refieren,
    implica, diferencia, definicion, interpretar, representa, quisieron decir, viene siendo,
    que indica, eso indica, bueno o malo, buena senal, es lo mismo, es igual, que viene despues,
    que sigue despues, cual va primero, traduceme, o sea que, representan, significan,
    con que se come`,
  openStatus: 'en revision, en proceso, en progreso, en curso, en tramite, revision',
  delay: `
    tarda, tardan, tardar, tardanza, demora, demorar, plazo, lapso, duran, durar, cuanto tiempo,
    cuantas horas, cuantas semanas, tiempo de respuesta, tiempos de respuesta, tiempo estimado,
    tiempo promedio, tiempo maximo, dias habiles, se echan, se echa, que tan rapido,
    para cuando, hasta cuando, cuanto falta, dilata, en cuanto, habiles, habil, que tanto,
    cuanto tardan, cuanto demoran, cuanto se tardan, cuanto se demoran, fecha, pronto, rapido,
    rapidez, tardado, tardaran, tiempo limite, fecha limite, mucho tiempo, tanto tiempo,
    en que tiempo, que tiempo toma, se toman, cuanto dura, tarde tanto, tarden, cuanto mas,
    cuanto pasa, en cuanto me, en cuanto lo, en cuanto vienen, agilizar, agilicen, acelerar,
    apuren, apuran, apurar, el mismo dia, hoy mismo, cuestion de horas, cuestion de dias,
    que dia, para que fecha, su tiempo, se tardan, en que orden, por delante en, prioridad,
    cuantos meses, eternidad, siglos`,
  wait: 'esperar, espera, espero, esperando, aguardar',
  respond: `
    responder, respuesta, contestar, respondo, contestarla, pararon, paran bolas, ignoran,
    ignorado`,
  attend: 'atender, atienden, atiendan, atendieron, atencion, atendido',
  repair: `
    resolver, resuelven, resuelva, resolvieron, solucion, solucionar, arreglar, arreglo,
    reparar, reparacion, acomodar, restablecer, solventar, componer, reparan, reparen`,
  resolved: `
    resuelto, resuelta, solucionado, solucionada, finalizado, completado, culminado, concluido,
    solventado, listo, reparado, arreglado, finalizaron, esta atendido, como atendido,
    dice atendido, sale atendido, fue atendido, por hecho, por terminado, por concluido,
    terminaron, palomita, como atendida, atendida`,
  closed: `
    cerrado, cerrada, cerraron, cerrar, cierran, cierre, cierra, cierro, cerrarlo, cerrarme,
    cierren`,
  persists: `
    sigue, siguen, seguimos, continua, continuamos, persiste, todavia, aun, sigo sin, sigo igual,
    en las mismas, igual, igualito, iguales, lo mismo, peor`,
  again: `
    volvio, volver, vuelvo, vuelve, otra vez, de nuevo, nuevamente, repitio, reaparecio, regreso,
    volvieron`,
  reopen: `
    reabrir, reabro, reabran, reapertura, reactivar, vuelvan a abrir, volver a abrir,
    vuelvo a abrir, abrir de nuevo`,
  untrue: `
    mentira, embuste, falso, coba, mintieron, no es verdad, no es cierto, chapuza, puro cuento,
    se supone que, en la vida real, remiendo, parcho, parche, pañito, burla, engano,
    quien les dijo`,
  crew: 'cuadrilla, tecnico, tecnicos, obreros, inspector, brigada',
  visit: `
    venir, vienen, viene, vino, vinieron, vendran, vengan, venido, vendrian, vendra, viniendo,
    asomado, asomaron, se presento, se presentaron, pasaran`,
  operator: `
    operador, operadores, funcionario, funcionarios, encargado, agente, analista, asesor,
    equipo de atencion, quien lleva, el que lleva, al que lleva, persona que lleva,
    quien atiende, los del equipo, el equipo, al equipo, del equipo`,
  asked: `
    me preguntaron, me pregunto, me piden, me pidieron, me solicitaron, me escribieron,
    me estan pidiendo, pidiendo, preguntando, me hicieron una pregunta`,
  number: `
    numero, numeros, numerito, codigo, folio, serial, correlativo, identificador, numeracion,
    consecutivo, referencia del caso, referencia del reporte, la referencia, digitos,
    nomenclatura, cifra`,
  proof: `
    comprobante, constancia, acuse, soporte, demuestre, demuestro, respaldo, recibo de que,
    prueba de que`,
  lost: `
    perdi, perdio, perder, pierde, pierdo, olvide, olvido, extravie, anote, anotar, apunte,
    acuerdo, recuerdo, recuperar`,
  edit: `
    editar, edicion, modificar, corregir, corrijo, correccion, rectificar, enmendar, reescribir,
    rehacer, corrija, corrige, modificacion, editarlo, retocar, enmiendo, lapicito, meter mano,
    tiene arreglo, tiene remedio, como lo arreglo, como lo acomodo, como lo cambio`,
  change: `
    cambiar, cambio, cambia, cambie, cambios, actualizar, actualizacion, ajustar, reemplazar`,
  mistake: `
    equivoque, equivocado, equivocacion, error, errores, errado, erronea, incorrecto, me pele,
    meti la pata, confundi, puse mal, escribi mal, coloque mal, elegi mal, marque mal,
    mal escrito, mal escrita, sin querer, por accidente, ortografia, no era, embarre, cometi,
    malo el dato, dato malo, en vez de, la regue, quedo mal, hice mal, mande mal, esta mal,
    sin darme cuenta, me di cuenta, puso mal, anote mal, lleno mal, llene mal, escogi mal,
    que no era, no es la mia, no es el mio, en realidad, resulta que, sin fijarme, por el apuro,
    al reves, disparate, corrector, autocorrector, cuando era, dar cuenta, otra cosa y,
    salio mal`,
  comment: `
    comentario, comentar, observacion, acotacion, aclaratoria, aclaracion, aclarar, notica,
    comentarle, empeoro, ponerlos al dia, actualizarles, una actualizacion, hago saber,
    hacerles saber, decirles, contarles, escribirles, contestarles, responderles, aclararles,
    recordarles, dejarles, les escribo, les respondo, les contesto, barrita, cajita,
    se puso peor`,
  note: 'nota, notas',
  add: `
    agregar, anadir, sumar, aportar, ampliar, complementar, adicional, incluir, adicionar,
    algo mas, incluye, incluyo, mas info, mas informacion, mas datos, mas detalles, falto decir,
    falto poner, falto un, olvido decir, paso decir, olvido poner, olvide poner, olvide decir,
    olvide mencionar, olvido mencionar, informacion nueva, nueva informacion, datos nuevos,
    se me paso, quedo por fuera, otro dato, al mismo, en el mismo, sin abrir otro,
    sin hacer otro, sin hacer otra, ademas`,
  information: 'informacion, detalle, detalles, detallado',
  withdraw: `
    retirar, retiro, anular, cancelar, desistir, dar de baja, doy de baja, darle de baja,
    echar para atras, echo para atras, deshacer, revocar, sin efecto, arrepenti, descartar,
    deshago, cancelacion, anulacion, cancelenlo, no quiero continuar, no quiero seguir,
    retracto, retractar, dejen eso asi, desisto, echar atras, echo atras, tumbar el reporte,
    suspender el reporte, saco la denuncia, sacar la denuncia, saco el reporte,
    sacar el reporte, sacar mi denuncia, sacar mi reporte, falsa alarma, olvidenlo, olvidense,
    olviden, ignoren, no le hagan caso, no manden, no vengan, ya no vengan, cambie de opinion,
    dejar eso asi, dejen eso, dejenlo asi, den de baja, echarme para atras, malentendido,
    desaparezca, saquen, no procesen, era una prueba, no me interesa, pierdan el viaje, sacala,
    sacalo, sobra, esta de mas, no continuar, no seguir, lo pense mejor, no deseo continuar`,
  restored: `
    ya llego, ya volvio, ya regreso, ya vino, ya se arreglo, se arreglo solo, ya se soluciono,
    ya se resolvio, ya la pusieron, ya tenemos, ya hay, lo resolvimos, lo arreglamos,
    nosotros mismos, por mi cuenta, ya funciona, regreso solo, llego sola, al ratico llego,
    ya trajeron, ya paso el, ya esta bien, ya lo arreglaron`,
  remove: 'eliminar, borrar, borro, quitar, quito, suprimir',
  duplicate: `
    duplicado, repetido, dos veces, doble, tres veces, dos iguales, la misma queja,
    el mismo reporte`,
  noLonger: 'ya no, no hace falta que',
  rejected: `
    apelar, apelacion, rechazado, rechazaron, rechazo, rechazar, negaron, negado, niegan,
    denegado, devolvieron, rebotaron, desestimaron, improcedente, no procede, no procedio,
    no procedia, descartaron, invalido, invalidaron, declinado, desestimado, procedente,
    batearon, no aplica, no lo aceptaron, no me aceptaron, no aceptaron, no fue aceptado,
    no fue aprobado, no lo aprobaron, no aprobaron, no me lo aceptaron, descartado,
    no admitieron, me tumbaron, echaron para atras, no es valido, rebotan, reboto, rebotado,
    me lo tumbaron, me la tumbaron, me tumban, me lo tumban, dijeron que no, no corresponde,
    no les compete, no les corresponde, no lo admitieron, no me tomaron, no le dieron curso,
    no quisieron aceptar, reconsideren, reconsiderar, equis roja, no me lo aceptan, no califica,
    no paso mi, no lo van a, devuelto, devuelta, no vale, no es valida, vetado`,
  accept: 'aceptar, aceptaron, admitir, aprobar, aprobaron',
  description: `
    descripcion, describir, texto, redactar, redaccion, relato, narrar, explicacion, detallar,
    echar el cuento, echo el cuento, contar, cuente, como cuento, recuadro, casilla, el cuadro,
    cuadrito, mis palabras, como yo hablo, expresarme, modelo de texto, un ejemplo, pormenores,
    todo el cuento, que esta pasando, cuente mas`,
  characters: `
    caracteres, caracter, letras, renglones, parrafo, cuantas palabras, de palabras, lineas,
    dos lineas, una frase, sola frase, palabras, contador`,
  length: `
    corta, corto, cortica, largo, larga, extenso, breve, extension, longitud, resumido, extendi,
    extender, no cabe, muy poquito, muy poco`,
  limit: 'maximo, minimo, limite, tope',
  write: 'escribir, escribo, escribi, escrito, tipear, teclear',
  put: 'poner, pongo, ponga, colocar, coloco, llenar, ingresar, indicar',
  photo: `
    foto, fotos, fotico, fotografia, imagen, imagenes, captura, capture, pantallazo, evidencia,
    pruebas, galeria, camara, jpg, png, retratar, retratado, fotografiar, camarita, fotos del,
    le tome, mostrarles, ensenarles, que vean`,
  attach: 'adjuntar, adjunto, anexar, subir, subo, sube, suben, cargar',
  fileSize: 'pesa, peso, pesada, tamano, mb, comprimir, resolucion, formato',
  location: `
    ubicacion, localizacion, localizar, geolocalizacion, coordenadas, mapa, posicion, pin,
    me ubica, me ubique, ubicarme, ubicarlo, donde estoy, a donde ir, donde vivo,
    donde me encuentro, como llegar a mi, dar con la casa, dar con mi casa,
    donde queda la falla, donde es la falla, me detecta, me encuentra, a donde tiene que,
    a que casa, no se pierdan, el punto`,
  address: `
    direccion, punto de referencia, domicilio, parroquia, municipio, estar ahi, estar en el,
    no tienen nombre, no tienen numero, nombre de la calle, nombre del barrio,
    numero de la casa, numero de casa, al lado de la, frente a la`,
  spot: 'lugar, sitio',
  permission: 'permiso, permisos, acceso, autorizar',
  manual: 'manual, manualmente, a mano',
  draft: 'borrador, borradores, relojito, reloj gris',
  offline: `
    offline, modo avion, fuera de linea, desconectado, sin datos, sin megas, sin saldo,
    no tengo datos, no tengo megas, no tengo saldo, sin cobertura, sin conexion,
    estar conectado, no hay megas, sin renta, se acabaron los megas, se acabaron los datos`,
  save: 'guardar, guarda, guardado, almacenar',
  pending: `
    pendiente, en cola, por enviar, sin enviar, no se ha enviado, no se envia, no se envio,
    no se manda`,
  automatically: 'automatico, automaticamente, solito',
  category: `
    categoria, subcategoria, tipo, tipos, clase de, clases de, rubro, clasificacion, clasifico,
    temas, areas, que cosas, renglon, apartado, que mas, otras cosas, otros asuntos,
    otros problemas, se encargan, abarca, abarcan, cubren, les compete, les competen,
    les corresponde, es con ustedes, encaja, entra eso, eso entra, atienden eso, ven eso,
    lo ven ustedes, ven esos casos, solo para`,
  choose: 'elegir, elijo, escoger, escojo, seleccionar',
  socialNeed: `
    social, sociales, medicamentos, medicinas, insulina, ambulatorio, cdi, centro de salud,
    hospital, dispensario, silla de ruedas, muletas, baston, protesis, andadera, ayuda tecnica,
    escuela, liceo, colegio, pupitres, adulto mayor, adultos mayores, insumos, salud, medicina,
    medico, discapacidad, tratamiento, gasas, lentes de, panales, dialisis, quimioterapia,
    operacion, ayuda economica, ayuda social, comedor, preescolar`,
  streetProblem: `
    basura, hueco, huecos, bache, baches, asfalto, semaforo, vialidad, acera, escombros,
    aseo urbano, el aseo, del aseo, bulla, ruido del vecino, todo volumen, perros callejeros,
    transporte publico, corrupto, especula, especulacion, botadero de basura, inseguridad,
    carro abandonado, asfaltado`,
  indigenous: `
    indigena, indigenas, etnia, etnico, originario, aborigen, ancestral, indio, nativo, jivi,
    bari, pume, guajiro, piaroa, panare, yaruro, guajibo, goajiro, yekuana, intercultural,
    demarcacion, fluvial, mineria, curiara, criollo, criolla, mestizo, mestiza, mi pueblo no,
    que pueblo, pueblo pertenezco, wayuunaiki, alijuna`,
  profile: 'perfil, perfiles',
  enable: 'activar, habilitar, declarar, declararme, identificarme, configurar',
  disable: 'desactivar, silenciar, deshabilitar, mutear',
  thirdParty: `
    tercero, terceros, tercera persona, terceras personas, otra persona, alguien mas, por otro,
    de otro, para otro, ajeno, persona afectada, afectado, afectada, la persona, esa persona,
    por alguien, para alguien, por una persona`,
  onBehalf: `
    a nombre de, en nombre de, a nombre del, en nombre del, a su nombre, en su nombre,
    en representacion, de parte de, en lugar de, en su lugar, por ella, por ellos, hacerle,
    hacerselo, se lo hago, reportarle, representar a, el favor de, hacerle el favor, me pidio,
    me pidio que, sus datos, su cedula, su queja, su reclamo, su denuncia, su reporte, su caso,
    lo suyo, lo de el, lo de ella, por el yo, no es para mi, no soy yo, no yo, gestionarle,
    tramitarle, ayudar a, desde mi cuenta, con mi usuario, desde el mio, con mi cuenta`,
  relative: `
    mama, papa, madre, padre, abuela, abuelo, abuelita, abuelito, tia, tio, hermano, hermana,
    primo, prima, hijo, hija, esposa, esposo, suegra, suegro, sobrino, cunado, familiar,
    pariente, vecina, vecino, comadre, compadre, un amigo, una amiga, mi amigo, mi amiga,
    conocido, paisano, anciano, anciana, viejita, viejito, un senor, marido, nieto, mis viejos,
    mis padres, abuelos, inquilino, paciente, una senora, madrina, padrino, yerno, nuera,
    cunada, sobrina, nieta`,
  collective: `
    colectivo, colectiva, colectivamente, grupal, comunitario, en grupo, en conjunto, conjunta,
    entre todos, entre varios, juntos, masivo, por todos, a nombre de todos, en nombre de todos,
    para mi comunidad, por mi comunidad, por la comunidad, por toda la comunidad,
    por toda mi comunidad, en bloque, unidos, asamblea, todo el caserio, edificio entero,
    sector completo, hacer fuerza, uno general, no soy yo solo`,
  community: `
    comunidad, comunidades, caserio, rancheria, aldea, consejo comunal, comuna, asentamiento,
    junta`,
  leader: `
    cacique, vocero, vocera, lider, capitan, representante, dirigente,
    presidenta del condominio, presidente del condominio, me eligieron, me encargo,
    jefe de calle, jefa de calle`,
  people: `
    personas, familias, afectados, afectadas, habitantes, vecinos, grupo, gente, somos`,
  several: 'varios, varias, muchos, muchas, bastantes',
  privacy: `
    privacidad, privado, anonimo, anonimamente, anonimato, confidencial, confidencialidad,
    secreto, publican, proteger, proteccion de, resguardo, reservado, oculto, ocultar,
    incognito, expuesto, divulgar, filtrar, datos personales, informacion personal, identidad,
    discrecion, son publicos, es publico, es publica, queda publico, queda publica,
    son publicas, publicar, cuidan mis, cuidan, anonima, entre nosotros, se filtran,
    politica de privacidad, politicas de privacidad, politica de datos, dar la cara,
    nombre falso, me identifiquen, salga mi nombre, aparezca mi nombre, va a parar, van a parar,
    a manos de, en secreto, rastrean`,
  reprisal: `
    represalia, represalias, miedo, temor, temo, sapo, sapear, perjudicar, persecucion, fichar,
    meterme en problemas, meter en problemas, fui yo, quien soy, consecuencias, vigilar,
    pueden hacer algo, pasar algo, pasa algo si, en mi contra, no quiero problemas,
    meterme en lios, meterme en un peo, rayarme, me da cosa, quitar la bolsa, quitar el bono,
    quitar el clap, sacar del clap, botar del trabajo, me boten, buscarme, traiga problemas,
    alguna lista, lista negra, preso, presa, senalen, era yo, empleado publico, ministerio`,
  share: `
    compartir, comparten, entregan mis, venden mis, se la pasan, se los pasan, le pasan,
    venden mi, vender mis`,
  safe: 'seguro, segura, seguros, seguridad, confiable, confiar',
  data: 'datos, dato',
  nationalId: 'cedula',
  notification: `
    notificacion, notificaciones, notifican, notifiquen, avisos, avisan, avisen, avisaran,
    avise, avisa, alerta, alertas, push, campanita, campana, bandeja, me dicen cuando, me diran,
    me van a avisar, me van a llamar, estar pendiente, estar revisando, estar entrando,
    estar metiendome, contactar, contactan, se comunica conmigo, se comunican, nadie me aviso`,
  notify: `
    avisar, aviso, notificar, notifico, informar, informo, informan, informen, suena, suene,
    suenan, sonido, vibra, sono, pita, pito, pitar, vibro, timbra`,
  findOut: `
    entero, enterar, enterarme, entere, al tanto, entera, enteran, enteren, doy cuenta,
    darme cuenta de, como se que, como se cuando, como sabre`,
  receive: `
    recibir, recibo un, recibo una, recibo las, recibo los, no recibo, recibi`,
  cost: `
    cuesta, cuestan, costo, costar, valor, precio, tarifa, arancel, comision, cuanto sale,
    cuanto es, caro, costoso, cuanto vale, vale algo, cuanto me sale, me sale en, costear,
    corre por cuenta, por cuenta mia, corre con los gastos, gastos, letra pequena, suscribirse,
    version paga, mi bolsillo`,
  charge: `
    cobran, cobrar, cobro, cobra, descuentan, matraca, vacuna para, colaboracion, soborno,
    bajarse de la mula, bajarme de la mula, consume saldo, gasta saldo, quita saldo,
    descuentan saldo, descontar, mojarle la mano, mojar la mano, gestor, consume`,
  free: `
    gratis, gratuito, gratuita, gratuitamente, sin costo, de a gratis, gratinado`,
  pay: 'pagar, pago, paga, pague, pagos, abonar',
  money: `
    plata, dinero, reales, bolivares, bolos, lucas, efectivo, pa los refrescos,
    para los refrescos, para el fresco, propina, centavo, medio real, darle algo, darles algo,
    dar algo, un bolivar, pelando, ando limpio, ni medio, un real, cobres, billete`,
  required: `
    obligatorio, obligado, a juro, ajuro, necesario, indispensable, opcional, hace falta,
    requerido, exige`,
  ownReports: `
    mis reportes, mis denuncias, mis reclamos, mis casos, mis solicitudes, mis quejas`,
  numberPrefix: 'l58',
  definition: `
    que es, que seria, que vaina es, para que es, para que sirve, para que me sirve,
    en que consiste, de que se trata, que son los, que son las, que son esos, que son esas`,
  dayCount: 'cuantos dias',
  when: 'cuando',
  nobody: 'nadie, nada, nunca, ninguna, ningun, ninguno, jamas, ni pio',
  marked: `
    marcaron, marcado, pusieron, colocaron, dieron por, dan por, segun ustedes, supuestamente,
    dieron por terminado, dieron como, pusieron como`,
  personalData: `
    mis datos, mi nombre, mi cedula, mi informacion, mis nombres, mi apellido,
    nombre y apellido, mi numero de telefono`,
  others: `
    los demas, otros usuarios, otras personas, otra gente, todo el mundo, la gente, gobierno,
    ve cualquiera, ver cualquiera, cualquiera puede ver, cualquier persona`,
  someone: 'alguien',
  message: `
    mensaje, mensajes, sms, correo, email, mensajito, mensaje de texto, mensajes de texto`,
  single: `
    un solo, una sola, uno solo, unico, cada quien, cada uno, cada vecino, unir, unirnos,
    firmas, cada una, cada casa, cada familia, cada apartamento, un mismo, basta con uno,
    sumarse`,
  service: `
    servicio, servicios, suministro, servicios publicos, servicio publico, servicios basicos`,
  option: 'opcion, opciones, boton, seccion, menu, lista',
  later: 'despues, luego, mas tarde, manana, al rato',
  battery: 'bateria, descargo, apago el telefono, apago el celular, sin pila',
  video: 'video, videos, videito, grabe, grabar, grabacion, filme, filmar',
  reportThat: `
    reportar que, reporto que, denunciar que, denuncio que, reclamar que, avisar que no,
    informar que no, notificar que`,
  ifWithout: `
    si no tengo, si no hay, si estoy sin, si no tienes, aunque no tenga, aunque no haya,
    si me quedo sin, cuando no tengo, cuando no hay, si se va, si se me va, si se cae, sin tener,
    asi no tenga, no tenia, no habia, estando sin, funciona sin, sirve sin, usar sin, app sin,
    aplicacion sin`,
  gps: 'gps, jps',
  unfinished: `
    a medias, sin terminar, incompleto, por la mitad, a mitad, terminarlo, a medio hacer,
    empezado, adelantando, seguir luego, seguir despues, continuarlo, retomar, me sali,
    se me cerro`,
};

/** The faults that people report. */
export const PROBLEM_SYNONYMS = {
  failure: `
    falla, fallas, fallando, averia, averiado, problema, problemas, desperfecto, rollo, peo,
    inconveniente, problematica`,
  broken: `
    danado, dano, danaron, danos, roto, rota, rompio, rotura, ruptura, partio, partida,
    reventado, revento, no sirve, no sirven, no funciona, no funcionan, echo a perder, malo,
    mala, malos, inoperativo, fuera de servicio, jodio, esconeto, deteriorado, defectuoso,
    mal estado, estropeado, pesimo, no me sirve, no me sirven, no me funciona, no me funcionan,
    fatal, horrible, muerto, mudo, no prende, no prenden, no agarra, no enfria, intermitente,
    inestable, va y viene, lento, lenta, debil, no esta funcionando, dejo de funcionar, danar,
    romper, accidentado, no da, muerta, sube y baja`,
  without: `
    sin, no hay, no tengo, no tenemos, escasez, nada de, falta de, ni una, no ay`,
  outage: `
    se fue, se va, se nos fue, se me fue, se ha ido, quitaron, quitan, cortaron, cortan, corte,
    cortes, racionamiento, suspendieron, interrupcion`,
  arrive: 'llega, llegan, llego, llegado, llegar, llegue, llegando',
  fallen: `
    cayo, caido, caida, cayeron, cae, caer, caerse, cayendo, tumbo, desplomo, vino abajo,
    guindando, colgando, desprendio, caen`,
  emergency: `
    emergencia, emergencias, 911, 171, auxilio, socorro, sos, vida o muerte, rescate`,
  rescuers: 'bomberos, ambulancia, paramedicos',
  urgent: `
    urge, urgente, urgentemente, inmediato, inmediata, ya mismo, grave, urgencia, urgencias`,
  danger: 'peligro, peligroso, riesgo, peligra, vida en riesgo',
  casualty: `
    herido, herida, heridos, sangrando, desangrando, infarto, desmayo, desmayado, inconsciente,
    no respira, convulsion, convulsionando, muriendo, muere, atrapado, atrapada, tapiado,
    electrocuto, electrocutado, ahogando, asfixia, atropellaron, accidente, choque, chocaron,
    acv, intoxicado, envenenado, lesionado, de parto, pariendo, dando a luz, no reacciona,
    apunalado, baleado, quemaduras, ataque, fractura, no puede respirar, no responde y, muerte,
    desmayar, ahogar, electrocutar, atropellar, convulsionar, sangrar, morir, pecho, se trago,
    sobredosis, suicidio, cayo de un, mordio una culebra, no despierta, volteo, volcamiento,
    corrientazo, no se mueve, cayo del techo, cayo por las escaleras, botando sangre,
    mucha sangre, cuesta respirar, hay quemados, no se levanta, quedo tirado, tirado en el,
    tirado en la, tirada en el, se puso morado, poniendo morado, poniendo azul, rompio fuente,
    falta el aire, veneno, cloro, culebra, torcio la boca, se quiere lanzar, se quiere matar,
    quedo pegado a, sudando frio, perdio el conocimiento, no tiene pulso,
    debajo de los escombros, ninos adentro, gente adentro, encerrados, encerrada, chocar,
    la sangre, apunalaron, machetazo, alacran, epilepsia, agarro la corriente,
    pego la corriente, dio la corriente`,
  crime: `
    atraco, atracando, asalto, tiroteo, disparos, tiros, balacera, secuestro, ladrones, ladron,
    malandros, armado, pistola, golpeando, violencia, amenazando, tiro, atracar, asaltar,
    secuestrar, me estan robando, estan robando, cuchillo, agrediendo, pegandole, disparando,
    un disparo, tirotearon, le dispararon, me dispararon, plomazos, plomo, forzando,
    metiendo en la casa, metiendo a la casa, metieron a robar, vienen siguiendo, dando golpes,
    encapuchados, hampa, machete, tratando de meterse, quieren meter, intentando entrar`,
  theft: 'robaron, robo, robando, hurto, robar, se llevaron',
  fire: `
    incendio, fuego, candela, llamas, quemando, quema, ardiendo, humo, humareda, incendiar,
    prendio en, quemar, incendiando`,
  call: 'llamar, llamo, llamada, llamen',
  water: 'agua, aguas, aguita, hidrico, awa',
  waterSupply: `
    hidrocapital, hidrolago, hidrocentro, hidrolara, hidroven, hidrocaribe, hidroandes,
    hidrofalcon, hidrobolivar, hidrosuroeste, hidropaez, hidrologica, acueducto, cisterna,
    tuberia, tuberias, tubo, tubos, tubo matriz, grifo, chorro, chorrito, bombeo, aduccion,
    bote de agua, botes de agua, aguas blancas, agua potable, pila, regadera, ducha, tanque,
    tobos, pipote, hidrante, gota, la llave, las llaves del, lavamanos, fregadero, poceta,
    un bote, el bote, del bote, agua por tuberia, estamos secos, tobo, tobito, perolito,
    pimpina, pimpinas, manantial, pozo, las llaves, hidro, aguas de, llave de paso, banarnos,
    banandonos, banamos, lavar los platos, fregar, camion cisterna, camion de agua,
    hidroneumatico, aljibe, totuma, baldes`,
  sewage: `
    aguas negras, aguas servidas, aguas residuales, cloaca, cloacas, alcantarilla,
    alcantarillado, tanquilla, caneria, desague, drenaje, boca de visita, colector,
    aguas sucias, excremento, porqueria, pozo septico, septico, pupu`,
  dirty: `
    turbia, sucia, sucio, marron, amarilla, cochina, contaminada, hedionda, podrida, asco,
    asqueroso, sedimento, suciedad, mugre, cochino, amarillenta, oscura el agua, tierra,
    salobre, gusanos, cafe con leche, tamarindo, chocolate, parece guarapo, oxido`,
  pressure: 'presion, fuerza, hilito',
  leak: `
    fuga, escape, bote, botadero, botando, bota, derrame, filtracion, goteando, brote, brotando,
    gotera`,
  smell: 'huele, olor, hiede, hedor, hediondez, apesta, oliendo, olorcito, huevo podrido',
  light: 'luz, luces',
  power: `
    electricidad, electrico, electrica, corriente, energia, corpoelec, cadafe, enelven,
    elecentro, subestacion`,
  blackout: `
    apagon, apagones, bajon, bajones, a oscuras, esta oscura, calle oscura, oscuridad, voltaje,
    fluctuacion, fluctuaciones, subidon, alta tension, baja tension, parpadea, titila,
    boca de lobo, una fase, alumbron, esta oscuro, todo oscuro, muy oscuro, linterna, tinieblas,
    penumbra, sola fase, enchufe, enchufes, tomacorriente, racionan, quemo la nevera,
    quemo el televisor, quemo el aire, pestaneo, 220, 110, con velas, a punta de vela`,
  powerLine: `
    transformador, poste, postes, guaya, tendido, alumbrado, luminaria, bombillo, lampara, farol,
    faros, cortocircuito, corto circuito, chispa, chispas, chispeando, chispazo, fusible,
    medidor, haciendo corto, un corto, trasformador, breker, linea electrica`,
  explosion: `
    exploto, explosion, estallo, se quemo, quemado, quemaron, fundido, bombazo, estallido,
    estruendo`,
  cable: 'cable, cables, cableado',
  gas: 'gas, glp, propano',
  cylinder: `
    bombona, bombonas, bombonita, cilindro, cilindros, gas directo, gas comunal, gas domestico,
    pdvsa gas, gas por tuberia, tuberia de gas, tuberia del gas, tubo de gas, tubo del gas,
    llenadero, valvula, gas de tuberia, camion del gas, camion de gas, lena, fogon, hornilla,
    gasero, regulador, jornada de gas, planta de llenado, con que cocinar, con que cocinarle,
    prender la cocina, cocinita, reverbero`,
  internet: `
    internet, wifi, wi fi, conexion, conectado, conectarme, conectividad, red, navegar, megas`,
  signal: `
    senal, cobertura, antena, 4g, 3g, lte, rayitas, rayita, incomunicados, incomunicado`,
  landline: `
    cantv, aba, fibra, fibra optica, tono, telefono fijo, linea fija, telefonia,
    linea telefonica, telefono de la casa, telefono de casa, telefono local, telecomunicaciones,
    banda ancha, netuno, el fijo, airtek, telefonico, telefonica, sin linea, datos moviles,
    linea de telefono, telefono de cantv, llamadas, mi linea, linea muerta, linea esta,
    linea no, linea del telefono, cajetin, descuelgo, telefono del negocio, sin servicio en el,
    inter, thundernet, hacer una llamada, entre una llamada, no navega, cobre`,
  carrier: 'movistar, digitel, movilnet',
  phone: 'telefono, celular, movil, android, iphone',
  metro: 'metro, subte, subterraneo, metrobus, metrocable, cametro',
  train: `
    tren, trenes, vagon, vagones, anden, andenes, estacion, estaciones, torniquete, torniquetes,
    escalera mecanica, escaleras mecanicas, escalera electrica, escaleras electricas, rieles,
    tunel, caseta, linea 1, linea 2, linea 3, linea 4, linea 5, linea uno, linea dos,
    linea tres, tarjeta del metro, transferencia de, ferrocarril, las mecanicas`,
  lateness: `
    retraso, retrasado, atraso, atrasado, varado, parado, parada, detenido, retrasar`,
  disaster: `
    desastre, desastres, catastrofe, fenomeno natural, damnificados, proteccion civil, tragedia`,
  flood: `
    inundacion, inundado, inundo, inundando, anegado, anego, crecida, crecio, deslave, vaguada,
    metio el agua, metiendo el agua, agua se metio, agua se esta metiendo, bajo el agua,
    con el agua a, agua hasta, inundar, anegar, agua por la, agua por las, llena de agua,
    lleno de agua, entro el agua a, agua nos llega a, creciente, flotando, hasta las rodillas,
    hasta la cintura, mar se metio, rio se llevo, rio se metio, agua dentro de`,
  overflow: `
    desbordo, desbordado, desborde, desbordamiento, rebosando, colapso, colapsada, tapada,
    desbordar, rebosar, se salio`,
  river: 'rio, rios, quebrada, canada, cauce, guaire, laguna, dique',
  rain: `
    lluvia, lluvias, aguacero, palo de agua, palos de agua, tormenta, chaparron, diluvio,
    llovio, lloviendo, llueve, ventarron, viento, vientos, vendaval, huracan, ciclon, llovido,
    rayo, granizo, temporal, brisa, brisero, de llover, lluvion, ventolera, tornado,
    volo el techo, laminas, invierno`,
  landslide: `
    deslizamiento, derrumbe, derrumbo, deslizo, talud, alud, cedio, cediendo, barranco, socavon,
    hundimiento, hundio, piedras, rocas, derrumbar, deslizar, hundir, se vino el, se vino un,
    se vino la, se esta viniendo, desprendimiento, se vino abajo, abriendo la tierra,
    abrio la tierra, muro de contencion, nos vino el, vino el cerro, penascos, no hay paso`,
  hill: 'cerro, montana, ladera, terreno, loma, avila',
  earthquake: `
    sismo, temblor, temblo, temblando, terremoto, replica, sismico, temblar, sacudon`,
  cracks: `
    grieta, grietas, agrieto, rajo, rajadura, fisura, cuarteo, agrietar, rajar,
    abrieron las paredes, raja`,
  vegetation: `
    forestal, vegetacion, bosque, maleza, el monte, de monte, matorral, pastizal, monte seco`,
  tree: 'arbol, arboles, mata, rama, ramas, tronco, saman, ceiba, palmera, raices',
  police: 'policia, guardia, patrulla',
  stationEquipment: 'ascensor, escalera, escaleras, aire acondicionado, boleto',
  mud: 'barro, lodo, pantano',
  router: 'router, modem, operadora',
};

/** Question words, places and times, which occur in every topic. */
export const CONTEXT_SYNONYMS = {
  negation: 'no',
  how: 'como, de que manera, de que forma, manera, forma, modo',
  where: 'donde, adonde, en que parte',
  howMuch: 'cuanto, cuanta',
  howMany: 'cuantos, cuantas, cantidad',
  who: 'quien, quienes',
  which: 'cual, cuales',
  why: 'porque, por que, motivo, razon, causa',
  can: `
    puedo, puede, pueden, podemos, podria, poder, podre, posible, permite, deja, dejan, chance,
    pudo, pude, pueda, puedes, podra, podran, se vale`,
  want: `
    quiero, quisiera, queremos, queria, deseo, necesito, necesitamos, necesita, gustaria,
    requiero, necesitan, quiere, quieren`,
  must: 'debo, debe, tengo que, hay que, tiene que, toca, tenemos que',
  know: 'saber, sepa, sepan, sabe, saben, sabra, sabran, sabre, conocer, se sepa',
  appear: 'aparece, aparecio, sale, salio, salen, salga, salir, muestra, figura',
  say: 'dice, dicen, dijeron, decir, dijo, digo',
  explain: 'explicar, explicame, explico, entiendo, entender, comprendo',
  find: 'encuentro, encontrar, consigo, conseguir, busco, buscar, hallo, ubico',
  app: `
    app, aplicacion, mapire, sistema, plataforma, pagina, formulario, planilla, pantalla`,
  account: 'cuenta, usuario, registrarme, registro, me registre, inscribi',
  home: `
    casa, casas, apartamento, edificio, vivienda, rancho, hogar, bloque, residencia, torre,
    quinta, piso, techo, pared, paredes, patio, bano, sala, muro, columna`,
  neighbourhood: `
    sector, zona, barrio, urbanizacion, cuadra, calle, avenida, esquina, vereda, callejon,
    manzana, pueblo, ciudad, carretera, via, autopista, plaza, vecindario, localidad, entrada,
    panaderia, cancha, iglesia`,
  city: `
    caracas, maracaibo, valencia, barquisimeto, maracay, petare, catia, guarenas, guatire,
    los teques, la guaira, merida, san cristobal, maturin, cumana, barcelona, puerto la cruz,
    puerto ordaz, barinas, coro, punto fijo, cabimas, zulia, lara, miranda, carabobo, aragua,
    tachira, anzoategui, falcon, apure, trujillo, monagas, guarico, amazonas, delta amacuro,
    tucupita, margarita, chacao, chacaito, baruta, el valle, antimano, caricuao, la vega,
    propatria, capitolio, altamira, plaza venezuela, sabana grande, palo verde, la hoyada,
    bellas artes, la candelaria, el hatillo, el paraiso, los dos caminos, la california,
    gato negro, agua salud, los cortijos, zona rental, la bandera, el silencio, la pastora,
    charallave, valera, la urbina, guaira, el tigre, cabudare, acarigua, guanare, porlamar,
    ciudad bolivar, san felix, carupano, el junquito, coche`,
  period: `
    dia, dias, semana, semanas, mes, meses, hora, horas, minutos, ano, anos, rato, quincena,
    anoche, ayer, antier, anteayer, madrugada, noche, noches, tarde, temprano, lunes, martes,
    miercoles, jueves, viernes, sabado, domingo, enero, febrero, marzo, abril, mayo, junio,
    julio, agosto, septiembre, octubre, noviembre, diciembre, anales`,
  since: 'desde, llevo, llevamos, lleva, llevan, hace',
  new: 'nuevo, nueva, nuevos, nuevas',
  quantity: `
    dos, tres, cuatro, cinco, seis, siete, ocho, nueve, diez, doce, quince, veinte, treinta,
    cuarenta, cincuenta, cien, mil, par`,
  all: 'todo, toda, todos, todas, entera, completo, completa',
};

/** The app's other services and everyday subjects. */
export const OUT_OF_SCOPE_SYNONYMS = {
  shopping: `
    pedido, pedidos, compra, compras, comprar, compre, compro, carrito, producto, productos,
    tienda, mercado, marketplace, delivery, articulo, vendedor, venden, vender, vendo, venta,
    oferta, ofertas, descuento, cupon, promocion, catalogo, garantia, reembolso, devolucion,
    talla, repartidor, motorizado, paquete, encomienda, stock, comercio, barato, alquilar,
    alquiler, mercancia, amazon, mrw, zoom, pickup, mi orden, la orden, una orden, de orden,
    ordenes, envio gratis, el envio, envios, pedir comida, la entrega, de entrega, entregas,
    encargue, encargo, despacharon`,
  wallet: `
    billetera, monedero, wallet, cashback, canjear, cuota, cuotas, financiamiento, financiar,
    inicial, credito, debito, cashea, prestamo, banco, bancaria, transferencia, transferir,
    pago movil, zelle, paypal, binance, cajero, banesco, mercantil, visa, mastercard,
    estado de cuenta, numero de cuenta, intereses, ahorro, ahorrar, invertir, cheque, mis puntos,
    los puntos, gano puntos, ganar puntos, cuantos puntos, de puntos, con puntos, acumulo,
    acumular, tarjeta de credito, tarjeta de debito, deposito, depositar, remesa, movimientos,
    tarjeta fue, tarjeta rechazada, rechazaron la tarjeta, rechazo la tarjeta, con tarjeta,
    mi pago, el pago, un pago, de pago`,
  bill: `
    factura, facturas, facturacion, recibo de, recibo del, el recibo, mi recibo, deuda,
    debo de luz, contrato, solvencia, mensualidad, renta, pagar la luz, pago la luz,
    pagar el agua, pago el agua, pagar el gas, pago el gas, pagar el internet, pago el internet,
    pagar corpoelec, pago corpoelec, pagar cantv, pago cantv, pagar hidrocapital,
    pago hidrocapital, pago de servicios, pagar servicios, pagar la electricidad, simpletv,
    contratar, planes, cuanto debo de, cuanto le debo, lo que debo`,
  topup: 'recarga, recargas, recargar, recargo, saldo, prepago',
  exchange: `
    dolar, dolares, tasa, bcv, euro, euros, paralelo, divisas, bitcoin, cripto, usdt, inflacion,
    tipo de cambio, pesos, petro`,
  course: `
    curso, cursos, leccion, lecciones, certificado, diploma, clases, inscribirme, inscribo,
    inscripcion, profesor, estudiar, examen, universidad, tarea, tesis, ensayo, exposicion, beca,
    materia, monografia, resumen, laboratorio, pasantias, maqueta, calificaciones, la clase,
    una clase`,
  media: `
    documental, documentales, entrevista, entrevistas, pelicula, peliculas, serie, series,
    novela, cancion, canciones, musica, cantante, canta, concierto, eventos, cine, netflix,
    youtube, spotify, libro, poema, chiste, anime, actor, reggaeton, leyenda, dibujo, dibujar,
    frases, noticias de hoy, ultimas noticias, capitulo, capitulos, spoiler, radio, cantar,
    bailar, letra de, noticias`,
  chat: `
    chat, chats, chatear, conversacion, nota de voz, notas de voz, mensaje de voz, audio, audios,
    sticker, bloquear, mensaje privado, mensajes privados, videollamada, foto de perfil,
    foto del perfil, foto de mi perfil, mis amigos, agregar amigos, agrego amigos, mis mensajes,
    un grupo de chat, mis contactos, un contacto, los contactos`,
  socialNetwork: `
    whatsapp, wasap, guasap, instagram, facebook, tiktok, twitter, telegram, gmail, google,
    redes sociales, seguidores, historias, selfie, photoshop, excel, word, pdf, python,
    programar, laptop, impresora, virus, fondo de pantalla, bluetooth, formatear, videojuego,
    free fire, filtro, filtros, collage, meme, memes, tinder, capcut, canva, chatgpt, windows,
    mi computadora, la computadora`,
  login: `
    contrasena, clave, password, sesion, iniciar sesion, codigo de verificacion,
    codigo de acceso, otp, modo oscuro, tema oscuro, idioma, desinstalar, eliminar mi cuenta,
    elimino mi cuenta, borrar mi cuenta, borro mi cuenta, cerrar mi cuenta, cancelar mi cuenta`,
  food: `
    receta, recetas, arepa, arepas, hallaca, hallacas, pabellon, torta, arroz, pasta, pollo,
    sopa, caraotas, empanada, cachapa, pizza, hamburguesa, cafe, jugo, cerveza, ron, coco,
    panela, papelon, limon, azucar, harina, huevo, queso, pan, hervir, preparar, preparo,
    ingredientes, restaurante, almuerzo, desayuno, cena, postre, tazas, vasos, jamaica, mineral,
    botella, botellon, leche, tequenos, gaseosa, parrilla, agua con gas, cocinarse, comen,
    engorda, avena, fruta, kilo, hielo, hambre, quesillo, helado, vino tinto, licor,
    refresco sin gas, agua sin gas, con gas`,
  sport: `
    beisbol, futbol, deporte, deportes, partido, juego, jugar, juega, leones, magallanes,
    vinotinto, estadio, mundial, liga, gol, goles, messi, real madrid, tiburones, campeon,
    baloncesto, boxeo, gimnasio, ejercicio, natacion, jugador, loteria, animalitos, apuesta,
    ganador, rifa, quien gano, ganaron`,
  wellness: `
    dieta, adelgazar, rebajar, calorias, gases, estomago, barriga, gripe, fiebre, tos, pastilla,
    acetaminofen, ibuprofeno, remedio, sintomas, dolor de cabeza, vitaminas, embarazo,
    embarazada, piel, cabello, pelo, maquillaje, dentista, cita, arterial, diabetes, dengue,
    saludable, ayunas, anticonceptivo, rinones, ansiedad, animo, tatuaje, tomar agua, beber agua,
    debo tomar, debo beber, para la cara, oxigenada, micelar, colonia, acne`,
  paperwork: `
    pasaporte, saime, rif, seniat, licencia, intt, partida de nacimiento, antecedentes,
    apostillar, carnet, patria, bono, bonos, pension, ivss, impuesto, impuestos, islr, multa,
    notaria, renovar, renuevo, sacar la cedula, saco la cedula, curriculum, empleo, sueldo,
    salario, renuncia, prestaciones, abogado, divorcio, postal, embajada, emigrar, ventas,
    contable, financiero, clap, estado civil, registro civil, mi jefe, busco trabajo, de trabajo`,
  politics: `
    presidente, elecciones, politica, cne, gobernador, diputado, oposicion, maduro, chavez,
    trump, guerra, constitucion, estados unidos, independencia, simon bolivar, sanciones,
    el voto, mi voto`,
  weather: `
    clima, pronostico, llovera, temperatura, grados, del tiempo, el tiempo hoy, meteorologico,
    trafico, eclipse, amanece, atardecer, va a llover`,
  science: `
    velocidad, quimica, fisica, matematica, matematicas, ecuacion, molecula, atomo, planeta,
    luna, estrellas, universo, centimetros, kilometros, pulgadas, cuadrado, cuadrados, cubico,
    distancia, litros, galon, invento, descubrio, teoria, ebullicion, hierve, densidad,
    fotosintesis, noble, nobles, invernadero, primos, romanos, calcular, convertir, equivale,
    poblacion, paises, continente, oceano, traducir, traduce, ingles, se dice, sinonimo,
    cultura, costumbres, artesania, origen del, origen de la, del mundo, dinosaurios, biblia,
    celula, estatica, renovable, mas grande, mas alto, mas largo, en que ano, historia de,
    historia del, ocurren, se forman, se forma, se producen, se produce, volcan, tsunami,
    ultravioleta, atomico, hidrogeno, gramatica, sustantivo, verbo, ley de, capital de,
    capital del, cuanto mide, solar, raiz cuadrada, geografia, biologia, filosofia, psicologia,
    inteligencia artificial, lenguas, inauguro, construyo, fundo, ciclo del, agua bendita`,
  personal: `
    novia, novio, amor, pareja, enamorar, conquistar, cumpleanos, boda, regalo, fiesta,
    horoscopo, signo, zodiaco, sonar con, sone, suenos, aburrido, deprimido, oracion, perro,
    gato, mascota, peces, pecera, plantas, regar, flores, crush`,
  travel: `
    vuelo, vuelos, viajar, hotel, posada, playa, playas, turismo, reserva, reservacion, pasaje,
    pasajes, taxi, terminal, aeropuerto, maleta, madrid, colombia, espana, mexico, chile, japon,
    bogota, miami, medellin, paris, nueva york, peru, argentina, china, como llego, como llegar,
    piscina, vacaciones, feriado, salto angel, que hora abre, que hora cierra, horario del,
    que visitar, avion, santiago, buenos aires, londres, rio de janeiro, canaima, los roques`,
  goods: `
    gasolina, gasoil, caucho, cauchos, radiador, tablero, repuesto, bicicleta, tela, zapatos,
    vestido, camisa, pantalon, perfume, reloj, guitarra, pintura, pintar, ceramica, cemento,
    muebles, colchon, licuadora, led, calentador, mancha, manchas, decorar, marca de,
    recomiendame, lentes, freno, mi carro, del carro, mi moto, de carro, juguete, usado, usada,
    hdmi, usb, cargador, cual es el mejor, cual es la mejor, me recomiendas, lavadora, pimienta`,
};
