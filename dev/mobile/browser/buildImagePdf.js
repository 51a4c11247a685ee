function buildStream(dictionaryEntries, content) {
  const data = new Blob([content]);
  return new Blob([
    `<< ${dictionaryEntries} /Length ${data.size} >>\nstream\n`,
    data,
    '\nendstream',
  ]);
}

/** Returns a one-page PDF Blob filled by `image.jpeg`. `image` is in pixels and `page` in points. */
export function buildImagePdf(image, page) {
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${page.width} ${page.height}] /Contents 4 0 R /Resources << /XObject << /Picture 5 0 R >> >> >>`,
    buildStream('', `${page.width} 0 0 ${page.height} 0 0 cm /Picture Do`),
    buildStream(
      `/Subtype /Image /Width ${image.width} /Height ${image.height} /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode`,
      image.jpeg,
    ),
  ];

  let body = new Blob(['%PDF-1.4\n']);
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.size).padStart(10, '0')} 00000 n \n`;
    body = new Blob([body, `${index + 1} 0 obj\n`, object, '\nendobj\n']);
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.size}\n%%EOF\n`;
  return new Blob([body, crossReferences, trailer], { type: 'application/pdf' });
}
