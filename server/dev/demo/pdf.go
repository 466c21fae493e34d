package demo

import (
	"bytes"
	"fmt"
	"strings"
)

var pdfStringEscaper = strings.NewReplacer(`\`, `\\`, "(", `\(`, ")", `\)`)

// buildPDF returns a one-page A4 document. It embeds no font, so its text must be ASCII.
func buildPDF(heading string, lines ...string) []byte {
	content := "0.07 0.19 0.35 rg 0 742 595 100 re f\n" +
		fmt.Sprintf("1 g BT /F1 24 Tf 56 782 Td (%s) Tj ET\n", pdfStringEscaper.Replace(heading)) +
		"0.15 g BT /F1 13 Tf 28 TL 56 720 Td\n"
	for _, line := range lines {
		content += fmt.Sprintf("(%s) '\n", pdfStringEscaper.Replace(line))
	}
	content += "ET"
	objects := []string{
		"<< /Type /Catalog /Pages 2 0 R >>",
		"<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
		"<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F1 4 0 R >> >> /Contents 5 0 R >>",
		"<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
		fmt.Sprintf("<< /Length %d >>\nstream\n%s\nendstream", len(content), content),
	}

	file := bytes.NewBufferString("%PDF-1.4\n")
	crossReferences := fmt.Sprintf("xref\n0 %d\n0000000000 65535 f \n", len(objects)+1)
	for index, object := range objects {
		crossReferences += fmt.Sprintf("%010d 00000 n \n", file.Len())
		fmt.Fprintf(file, "%d 0 obj\n%s\nendobj\n", index+1, object)
	}
	fmt.Fprintf(file, "%strailer\n<< /Size %d /Root 1 0 R >>\nstartxref\n%d\n%%%%EOF\n", crossReferences, len(objects)+1, file.Len())
	return file.Bytes()
}
