async function causeRenderError({ page, server }) {
  const reportRef = server.db.doc('reports/no-water');
  await reportRef.update({ status: 'unknown' });
  await page.getByText('Algo salió mal').waitFor();
  await reportRef.update({ status: 'in_progress' });
}

export const scenarios = [
  {
    name: 'recovery',
    login: 'citizen',
    isMain: true,
    expectedText: 'Volver a empezar',
    expectedErrorLog: /Cannot read properties of undefined/,
    prepare: causeRenderError,
  },
];
