export const forms = {
  save: 'Guardar',
  invalidFields: 'Revisa los datos marcados en rojo.',
  preview: 'Vista previa',
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Todavía no los has guardado y se van a perder.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  upload: {
    progress: 'Subiendo {{fileName}}',
    cancel: 'Cancelar subida',
    notConfigured:
      'Todavía no se pueden subir archivos: falta configurar el almacenamiento de fotos y videos.',
  },
};
