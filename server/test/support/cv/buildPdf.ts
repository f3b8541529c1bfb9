import { createHash } from 'node:crypto';

type PdfOptions = {
  /** Encrypts the file. With an empty password it opens freely and only restricts editing. */
  userPassword?: string;
  /** The clockwise angle at which a viewer shows each page. */
  rotationDegrees?: number;
  /** Maps the font's hyphen to U+00AD, as XeLaTeX and Typst can. */
  hasSoftHyphenGlyph?: boolean;
};

const PASSWORD_PADDING = Buffer.from(
  '28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a',
  'hex',
);
const OWNER_ENTRY = Buffer.alloc(32, 1);
const FILE_ID = Buffer.alloc(16, 2);
const PRINT_ONLY_PERMISSIONS = -60;

const IMAGE_OBJECT =
  '<< /Subtype /Image /Width 1 /Height 1 /ColorSpace /DeviceGray /BitsPerComponent 8 /Length 1 >>\nstream\n0\nendstream';

/** A page that holds one image and no text, as a scanner produces. */
export const SCANNED_PAGE = 'q 595 0 0 842 0 0 cm /Scan Do Q';

function calculateMd5(...parts: Buffer[]): Buffer {
  return createHash('md5').update(Buffer.concat(parts)).digest();
}

/** OpenSSL 3 disables RC4, which the PDF standard security handler uses. */
function encryptRc4(key: Buffer, data: Buffer): Buffer {
  const state = Buffer.from(Array.from({ length: 256 }, (_value, index) => index));
  const swap = (a: number, b: number): void => {
    [state[a], state[b]] = [state.readUInt8(b), state.readUInt8(a)];
  };
  let j = 0;
  for (let i = 0; i < 256; i += 1) {
    j = (j + state.readUInt8(i) + key.readUInt8(i % key.length)) % 256;
    swap(i, j);
  }
  j = 0;
  return Buffer.from(
    data.map((byte, index) => {
      const i = (index + 1) % 256;
      j = (j + state.readUInt8(i)) % 256;
      swap(i, j);
      return byte ^ state.readUInt8((state.readUInt8(i) + state.readUInt8(j)) % 256);
    }),
  );
}

function deriveFileKey(userPassword: string): Buffer {
  const permissions = Buffer.alloc(4);
  permissions.writeInt32LE(PRINT_ONLY_PERMISSIONS);
  const paddedPassword = Buffer.concat([Buffer.from(userPassword), PASSWORD_PADDING], 32);
  return calculateMd5(paddedPassword, OWNER_ENTRY, permissions, FILE_ID).subarray(0, 5);
}

function renderStream(content: string, objectNumber: number, fileKey?: Buffer): string {
  const bytes = Buffer.from(content, 'latin1');
  const objectKey =
    fileKey && calculateMd5(fileKey, Buffer.from([objectNumber, 0, 0, 0, 0])).subarray(0, 10);
  const data = objectKey ? encryptRc4(objectKey, bytes) : bytes;
  return `<< /Length ${data.length} >>\nstream\n${data.toString('latin1')}\nendstream`;
}

function renderEncryptionEntry(fileKey: Buffer): string {
  const userEntry = encryptRc4(fileKey, PASSWORD_PADDING).toString('hex');
  return `/Encrypt << /Filter /Standard /V 1 /R 2 /P ${PRINT_ONLY_PERMISSIONS} /O <${OWNER_ENTRY.toString('hex')}> /U <${userEntry}> >>`;
}

/** Returns the content stream of a page of lines. A line that starts with `# ` is set larger. */
export function renderTextPage(text: string): string {
  const lines = text.split('\n').map((line) => {
    const escapedText = line.replace(/^# /, '').replace(/[()\\]/g, '\\$&');
    return `/F1 ${line.startsWith('# ') ? 14 : 10} Tf (${escapedText}) Tj 0 -15 Td`;
  });
  return `BT 50 800 Td ${lines.join(' ')} ET`;
}

/** Writes a PDF with one page for each content stream. */
export function buildPdf(
  pageContents: string[],
  { userPassword, rotationDegrees = 0, hasSoftHyphenGlyph }: PdfOptions = {},
): Buffer {
  const fileKey = userPassword === undefined ? undefined : deriveFileKey(userPassword);
  const pageReferences = pageContents.map((_content, index) => `${4 + 2 * index} 0 R`);
  const hasImage = pageContents.some((content) => content.includes(SCANNED_PAGE));
  const imageResource = hasImage ? `/XObject << /Scan ${4 + 2 * pageContents.length} 0 R >>` : '';
  const differences = hasSoftHyphenGlyph ? '/Differences [45 /uni00AD]' : '';
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pageContents.length} /Kids [${pageReferences.join(' ')}] >>`,
    `<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding << /BaseEncoding /WinAnsiEncoding ${differences} >> >>`,
    ...pageContents.flatMap((content, index) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Rotate ${rotationDegrees} /Resources << /Font << /F1 3 0 R >> ${imageResource} >> /Contents ${5 + 2 * index} 0 R >>`,
      renderStream(content, 5 + 2 * index, fileKey),
    ]),
    ...(hasImage ? [IMAGE_OBJECT] : []),
  ];

  let file = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const id = `<${FILE_ID.toString('hex')}>`;
  const trailer = `<< /Size ${objects.length + 1} /Root 1 0 R /ID [${id} ${id}] ${fileKey ? renderEncryptionEntry(fileKey) : ''} >>`;
  return Buffer.from(
    `${file}${crossReferences}trailer\n${trailer}\nstartxref\n${file.length}\n%%EOF\n`,
    'latin1',
  );
}

export const SAMPLE_CV_TEXT = `# Amara Okafor
amara@example.com | +44 7700 900123 | Leeds
# Experience
Product Manager, Northwind | Mar 2023 - Present
- Launched instant payouts to 40,000 sellers.
- Responsible for the onboarding flow.
Support Lead, Contoso | Jun 2020 - Feb 2023
- Halved response time by rebuilding the triage queue.
# Education
BSc Economics, University of Leeds | 2015 - 2018
# Skills
Roadmaps, Pricing, Excel
# Awards
Colleague of the year`;

export const SAMPLE_CV_PDF = buildPdf([renderTextPage(SAMPLE_CV_TEXT)]);
