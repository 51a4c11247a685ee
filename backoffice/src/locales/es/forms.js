export const forms = {
  save: 'Guardar',
  invalidFields: 'Revisa los datos marcados en rojo.',
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Lo que escribiste no se ha guardado y se perderá.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  upload: {
    choose: { image: 'Subir foto', video: 'Subir video' },
    replace: { image: 'Cambiar foto', video: 'Cambiar video' },
    progress: 'Subiendo {{fileName}}',
    cancel: 'Cancelar subida',
    notConfigured:
      'Todavía no se pueden subir archivos: falta configurar el almacenamiento de fotos y videos.',
  },
};
