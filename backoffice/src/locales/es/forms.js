export const forms = {
  save: 'Guardar',
  invalidFields: 'Revisa los datos marcados en rojo.',
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Todavía no los has guardado y se van a perder.',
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
