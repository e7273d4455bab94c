function createPageContent([heading, ...lines]: string[]): string {
  const rows = lines.map((line, index) => {
    const y = 690 - index * 56
    return `BT /F1 16 Tf 60 ${y} Td (${line}) Tj ET 0.8 G 60 ${y - 16} m 535 ${y - 16} l S`
  })
  return [`BT /F1 30 Tf 60 756 Td (${heading}) Tj ET`, ...rows].join("\n")
}

/** Returns an A4 PDF. Each page is a heading and its lines, in ASCII without parentheses. */
export function createSamplePdf(pages: string[][]): string {
  const pageReferences = pages.map((_, index) => `${4 + index * 2} 0 R`).join(" ")
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    `<< /Type /Pages /Kids [${pageReferences}] /Count ${pages.length} /MediaBox [0 0 595 842]
      /Resources << /Font << /F1 3 0 R >> >> >>`,
    "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
    ...pages
      .map(createPageContent)
      .flatMap((content, index) => [
        `<< /Type /Page /Parent 2 0 R /Contents ${5 + index * 2} 0 R >>`,
        `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
      ]),
  ]

  let body = "%PDF-1.4\n"
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, "0")} 00000 n \n`
    body += `${index + 1} 0 obj\n${object}\nendobj\n`
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\n`
  return `${body}${crossReferences}${trailer}startxref\n${body.length}\n%%EOF\n`
}
